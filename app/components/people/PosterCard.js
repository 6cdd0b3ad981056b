export default function PosterCard() {
  return null;
}
