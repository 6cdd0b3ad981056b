import { useTranslation } from 'react-i18next';
import { Icon, Row } from '../shared';

/** Tells a place from its namesakes. */
export const whereabouts = ({ name, region, country }) =>
  [...new Set([region, country])]
    .filter(part => part && part !== name)
    .join(', ');

export const placeKey = ({ name, lat, lng }) => `${name} ${lat} ${lng}`;

/** A row that applies its place when tapped. `current` ticks it, and a place's `count` of gear is shown. */
export default function PlaceRow({ place, current, ...props }) {
  const { t } = useTranslation();
  const title = props.title ?? place.name;
  const subtitle = props.subtitle ?? (place && whereabouts(place));
  const value = place?.count && t('feed.listings', { count: place.count });
  return (
    <Row
      icon="location-outline"
      aria-label={[title, subtitle, value, current && t('place.current')]
        .filter(Boolean)
        .join(', ')}
      right={current ? <Icon name="checkmark-circle" color="accent" /> : null}
      {...props}
      title={title}
      subtitle={subtitle}
      value={value}
    />
  );
}
