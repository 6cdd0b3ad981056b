export default function ListingMatches() {
  return null;
}
