import { useDealToRate } from '../../hooks/useRatings';
import RateDeal from './RateDeal';

/** Asks the two parties of a sold listing to rate each other. With `other`, only if the deal was with them. */
export default function RatePrompt({ listing, other }) {
  const deal = useDealToRate(listing);
  const applies = deal && (!other || other.id === deal.person.id);
  return applies ? <RateDeal deal={deal} /> : null;
}
