export default function MessageButton() {
  return null;
}
