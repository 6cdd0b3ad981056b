export default function DraftPublisher() {
  return null;
}
