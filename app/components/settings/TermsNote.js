export default function TermsNote() {
  return null;
}
