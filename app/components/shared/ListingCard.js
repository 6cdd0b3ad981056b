import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useOpenListing } from '../../hooks/useListingCache';
import { unbroken } from '../../utils/gearText';
import Badge from './Badge';
import useStyles from './ListingCard.styles';
import ListingThumb from './ListingThumb';
import Price from './Price';
import { Skeleton } from './States';
import StatusBadge from './StatusBadge';
import Text from './Text';
import Touchable from './Touchable';

function summaryOf({ type, category, year, condition }, t) {
  const state = condition
    ? t(`gear.condition.${condition}`)
    : t('common.anyCondition');
  const lead = type === 'wanted' ? t(`gear.category.${category}`) : year;
  return lead ? `${lead} · ${state}` : state;
}

function ListingCard({ listing, note, style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenListing();
  const { type, status, distanceKm, location, owner } = listing;
  const isBusiness = owner && owner.kind !== 'rider';
  const hasDistance = Number.isFinite(distanceKm);

  return (
    <Touchable
      testID="listing-card"
      onPress={() => open(listing)}
      style={[styles.card, style]}
    >
      <ListingThumb listing={listing} style={styles.picture} />
      <View style={styles.texts}>
        <Price listing={listing} />
        <Text variant="label" numberOfLines={2}>
          {unbroken(listing.title)}
        </Text>
        <Text variant="small" numberOfLines={2}>
          {summaryOf(listing, t)}
          {isBusiness && ' · '}
          {isBusiness && (
            <Text variant="small" weight="600" color="accent">
              {t(`gear.kind.${owner.kind}`)}
            </Text>
          )}
        </Text>
        {Boolean(note) && (
          <Text variant="small" weight="600" color="success" numberOfLines={2}>
            {unbroken(note)}
          </Text>
        )}
      </View>
      <View style={styles.tags}>
        {status === 'active' ? (
          <Badge tone={type} label={t(`gear.type.${type}`)} />
        ) : (
          <StatusBadge listing={listing} />
        )}
        <Badge
          round
          tone="scrim"
          icon="location"
          label={hasDistance ? format.distance(distanceKm) : location.name}
          style={!hasDistance && styles.placeName}
        />
      </View>
    </Touchable>
  );
}

export default memo(ListingCard);

export function ListingCardSkeleton({ style }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <View style={[styles.picture, styles.blank]} />
      <View style={[styles.texts, styles.blankTexts]}>
        <Skeleton width="40%" />
        <Skeleton width="85%" height={12} />
        <Skeleton width="55%" height={10} />
      </View>
    </View>
  );
}
