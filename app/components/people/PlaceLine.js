import { useFormat } from '../../hooks/useFormat';
import { Icon, Text } from '../shared';

export default function PlaceLine({ place, distanceKm }) {
  const format = useFormat();
  return place ? (
    <Text variant="caption" numberOfLines={2}>
      <Icon name="location-outline" size={13} color="muted" />
      {` ${place.name}`}
      {Number.isFinite(distanceKm) && ` · ${format.distance(distanceKm)}`}
    </Text>
  ) : null;
}
