import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATALOGUE } from '../../../rules/gear/catalogue';
import { LISTING_TYPES } from '../../../rules/schemas/listing';
import { useActivePlace } from '../../hooks/useActivePlace';
import { useConfig } from '../../hooks/useConfig';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../hooks/useOnline';
import { Banner, Icon, Segmented, Skeleton, Text, Touchable } from '../shared';
import useStyles from './FeedHeading.styles';

function Count({ counts }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { place } = useActivePlace();
  if (counts.isLoading) {
    return <Skeleton width={110} />;
  }
  const where = place ? (place.unnamed ? 'nearYou' : 'near') : 'worldwide';
  return (
    <Text role="heading" aria-level={2} weight="700" numberOfLines={2}>
      {counts.data
        ? t(`feed.${where}`, {
            number: format.number(counts.data.total),
            place: place?.name,
          })
        : t('feed.newest')}
    </Text>
  );
}

function CategoryLink({ category }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSized = CATALOGUE[category].sizeBands.length > 0;
  const label = t(isSized ? 'feed.bySizeAndBrand' : 'feed.byTypeAndBrand', {
    category: t(`gear.categories.${category}`),
  });
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Category', { category })}
      style={styles.link}
    >
      <Icon name="options-outline" size={18} color="accent" />
      <Text variant="label" color="accent" style={styles.grow}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={18} color="accent" />
    </Touchable>
  );
}

/** What stands between the category tiles and the cards. */
export default function FeedHeading({
  filters: { type, category },
  counts,
  list,
  onChange,
  onRetry,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { demo } = useConfig();
  const online = useOnline();
  const isOutdated =
    list.error && list.firstPage && !list.failedLoadingMore && online;
  return (
    <View style={styles.heading}>
      <View style={styles.line}>
        <View style={styles.grow}>
          <Count counts={counts} />
          {demo && <Text variant="small">{t('feed.demo')}</Text>}
        </View>
        <Segmented
          label={t('feed.type')}
          value={type?.length === 1 ? type[0] : null}
          onChange={chosen => onChange({ type: chosen && [chosen] })}
          options={[
            { value: null, label: t('feed.all') },
            ...LISTING_TYPES.map(value => ({
              value,
              label: t(`gear.type.${value}`),
            })),
          ]}
        />
      </View>
      {category?.length === 1 && <CategoryLink category={category[0]} />}
      {Boolean(isOutdated) && (
        <Banner
          tone="warning"
          text={t('feed.notRefreshed')}
          action={{ title: t('common.retry'), onPress: onRetry }}
        />
      )}
    </View>
  );
}
