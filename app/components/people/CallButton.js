export default function CallButton() {
  return null;
}
