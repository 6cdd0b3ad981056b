import { useTranslation } from 'react-i18next';
import { DEFAULT_RADIUS_KM, RADII_KM } from '../../../rules/geo';
import { useFiltersStore } from '../../context/filtersStore';
import { useNearby } from '../../hooks/useListingSearch';
import { Button } from '../shared';
import useStyles from './MapArea.styles';

/** For an empty map: moves it out from `center`, or away, to the nearest gear that the filters find. */
export default function NearestGearButton({ center, onMove }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const filters = useFiltersStore(store => store.filters);
  const { data } = useNearby({ ...filters, ...center });
  const radiusKm = RADII_KM.find(km => data?.byRadius[km] > 0);
  const target = radiusKm ? center : data?.places[0];
  return (
    target && (
      <Button
        compact
        title={t('browse.map.showNearest')}
        onPress={() =>
          onMove({
            lat: target.lat,
            lng: target.lng,
            radiusKm: radiusKm ?? DEFAULT_RADIUS_KM,
          })
        }
        style={[styles.searchArea, styles.centred]}
      />
    )
  );
}
