export default function RatePrompt() {
  return null;
}
