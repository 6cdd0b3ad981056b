export default function SimilarGear() {
  return null;
}
