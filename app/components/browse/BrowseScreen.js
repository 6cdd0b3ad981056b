import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SimpleGrid } from 'react-native-super-grid';
import { CATALOGUE, CATEGORIES } from '../../../rules/gear/catalogue';
import { useFiltersStore } from '../../context/filtersStore';
import { useTheme } from '../../context/theme';
import { useFacets } from '../../hooks/useListingSearch';
import { useNarrowScreen } from '../../hooks/useNarrowScreen';
import { useOnline } from '../../hooks/useOnline';
import { countText, pillLabel } from '../../utils/facets';
import DeadEnd from '../feed/DeadEnd';
import {
  Banner,
  Chip,
  ChipRow,
  GearIcon,
  Header,
  OfflineBanner,
  PlacePill,
  Screen,
  Skeleton,
  Text,
  Touchable,
} from '../shared';
import useStyles from './BrowseScreen.styles';

const UNFILTERED = {};
const TILE_WIDTH = 130;

function CategoryTile({ category, count, isLoading, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { gearColors } = useTheme();
  const isNarrow = useNarrowScreen();
  const tint = { backgroundColor: `${gearColors[category]}1F` };
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, !isNarrow && styles.sideBySide]}
    >
      <View style={[styles.emblem, tint]}>
        <GearIcon category={category} size={30} />
      </View>
      <View style={!isNarrow && styles.texts}>
        <Text variant="label" weight="700">
          {t(`gear.categories.${category}`)}
        </Text>
        {isLoading && <Skeleton width="60%" height={18} />}
        {count !== undefined && (
          <Text variant="caption">{countText(UNFILTERED, count, t)}</Text>
        )}
      </View>
    </Touchable>
  );
}

/** Leads straight to one size of a category. */
function SizeShortcuts({ category, counts, onOpen }) {
  const { t } = useTranslation();
  const bands = CATALOGUE[category].sizeBands.filter(({ id }) => counts[id]);
  const name = t(`gear.categories.${category}`);
  return (
    bands.length > 0 && (
      <ChipRow label={t('browse.bySize', { category: name })}>
        {bands.map(({ id }) => (
          <Chip
            key={id}
            label={pillLabel('sizeBand', id, t)}
            count={counts[id]}
            onPress={() => onOpen(category, { sizeBand: [id] })}
          />
        ))}
      </ChipRow>
    )
  );
}

export default function BrowseScreen({ navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { size, space } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const online = useOnline();
  const replace = useFiltersStore(store => store.replace);
  const { data, error, isLoading, refetch } = useFacets(UNFILTERED, [
    'category',
    'sizeBand',
  ]);

  // The counts are of all gear, so no earlier filter goes along.
  function open(category, filters) {
    replace({ category: [category], ...filters });
    navigation.navigate('Category', { category });
  }

  return (
    <Screen
      scroll
      padded={false}
      header={
        <>
          <Header title={t('browse.title')} right={<PlacePill />} />
          <OfflineBanner />
        </>
      }
    >
      {error && !data && online && (
        <Banner
          tone="warning"
          text={t('browse.notCounted')}
          action={{ title: t('common.retry'), onPress: () => refetch() }}
          style={styles.failure}
        />
      )}
      <SimpleGrid
        data={CATEGORIES}
        keyExtractor={category => category}
        staticDimension={Math.min(width, size.content)}
        itemDimension={TILE_WIDTH * fontScale}
        spacing={space.md}
        renderItem={({ item }) => (
          <CategoryTile
            category={item}
            count={data && (data.category[item] ?? 0)}
            isLoading={isLoading}
            onPress={() => open(item)}
          />
        )}
      />
      {data && (
        <View style={styles.shortcuts}>
          {CATEGORIES.map(category => (
            <SizeShortcuts
              key={category}
              category={category}
              counts={data.sizeBand}
              onOpen={open}
            />
          ))}
        </View>
      )}
      {data?.total === 0 && <DeadEnd filters={UNFILTERED} />}
    </Screen>
  );
}
