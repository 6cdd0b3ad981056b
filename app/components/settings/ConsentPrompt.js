export default function ConsentPrompt() {
  return null;
}
