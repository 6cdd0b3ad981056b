import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { unbroken } from '../../utils/gearText';
import { Badge, Icon, Price, StatusBadge, Text } from '../shared';
import useStyles from './Headline.styles';

/** Price, title, state, and where and when it was posted. */
export default function Headline({ listing }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { type, distanceKm } = listing;
  const whereAndWhen = [
    listing.location.name,
    Number.isFinite(distanceKm) && format.distance(distanceKm),
    format.timeAgo(listing.publishedAt),
  ];
  const title = (
    <Text
      role="heading"
      aria-level={1}
      variant="title"
      selectable
      style={styles.shrinking}
    >
      {unbroken(listing.title)}
    </Text>
  );
  return (
    <View style={styles.headline}>
      <View style={styles.top}>
        <View style={styles.lead}>
          {listing.price ? (
            <Price
              listing={listing}
              variant="display"
              style={styles.shrinking}
            />
          ) : (
            title
          )}
          {Boolean(listing.price) && listing.negotiable && (
            <View style={styles.negotiable}>
              <Text variant="caption" weight="500" color="text">
                {t('listing.negotiable')}
              </Text>
            </View>
          )}
        </View>
        <View style={styles.badges}>
          <StatusBadge listing={listing} />
          <Badge tone={type} label={t(`gear.type.${type}`)} />
        </View>
      </View>
      {Boolean(listing.price) && title}
      <View style={styles.place}>
        <Icon name="location-outline" size={15} color="muted" />
        <Text variant="caption" style={styles.placeText}>
          {whereAndWhen.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
