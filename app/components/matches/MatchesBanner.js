export default function MatchesBanner() {
  return null;
}
