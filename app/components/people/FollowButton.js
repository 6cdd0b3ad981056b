export default function FollowButton() {
  return null;
}
