export default function SocialButtons() {
  return null;
}
