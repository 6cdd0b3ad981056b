import { useTranslation } from 'react-i18next';
import { useChoosePlace } from '../../hooks/useChoosePlace';
import { useFormat } from '../../hooks/useFormat';
import { usePlaceInSearch } from '../../hooks/usePlaceInSearch';
import { countText } from '../../utils/facets';
import PlaceRow from '../location/PlaceRow';
import { RowGroup } from '../shared';

/** Where the words of a search name a place, offers to go there and search for the rest. */
export default function PlaceOffer({ filters: search, onSearch }) {
  const { t } = useTranslation();
  const format = useFormat();
  const choosePlace = useChoosePlace();
  const offer = usePlaceInSearch(search);
  if (!offer) {
    return null;
  }
  const { place, filters, radius, count } = offer;
  return (
    <RowGroup>
      <PlaceRow
        title={t(`browse.search.${filters.q ? 'wordsNear' : 'gearNear'}`, {
          query: filters.q,
          place: place.name,
        })}
        subtitle={[
          place.country,
          format.radius(radius),
          countText(filters, count, t),
        ]
          .filter(Boolean)
          .join(' · ')}
        right={undefined}
        onPress={() => {
          choosePlace('trip', place, radius);
          onSearch(filters);
        }}
      />
    </RowGroup>
  );
}
