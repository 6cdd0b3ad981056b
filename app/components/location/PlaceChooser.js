export default function PlaceChooser() {
  return null;
}
