import { useDraftQueue } from '../../hooks/useDrafts';
import { useMe } from '../../hooks/useMe';
import { usePlaceCurrency } from '../../hooks/usePlaceCurrency';
import { useReturnToDraft } from '../../hooks/useReturnToDraft';

export default function DraftPublisher() {
  const me = useMe();
  useDraftQueue(me?.id);
  useReturnToDraft();
  // Learnt now, so that the form knows it later with no signal.
  usePlaceCurrency(me?.homeSpot);
  return null;
}
