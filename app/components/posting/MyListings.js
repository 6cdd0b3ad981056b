export default function MyListings() {
  return null;
}
