export default function HiddenNotice() {
  return null;
}
