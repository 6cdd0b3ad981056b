export default function OwnerActions() {
  return null;
}
