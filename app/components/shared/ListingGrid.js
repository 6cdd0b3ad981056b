import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../context/theme';
import ListingCard, { ListingCardSkeleton } from './ListingCard';
import useStyles, { GAP } from './ListingGrid.styles';
import PagedList from './PagedList';

const SKELETON_ROWS = 3;

const upTo = count => [...Array(count).keys()];
const columnsAt = width => (width >= 1000 && 5) || (width >= 700 && 4) || 2;

function GridSkeleton({ columns, cell }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      {upTo(SKELETON_ROWS).map(row => (
        <View key={row} style={styles.row}>
          {upTo(columns).map(column => (
            <ListingCardSkeleton key={column} style={cell} />
          ))}
        </View>
      ))}
    </View>
  );
}

/** Listing cards across the window's full width. Further props are PagedList's. */
export default function ListingGrid({ noteOf, ...props }) {
  const styles = useStyles();
  const { space } = useTheme();
  const { width } = useWindowDimensions();
  const columns = columnsAt(width);
  const cell = useMemo(
    () => ({
      flex: 1,
      maxWidth: (width - 2 * space.md - (columns - 1) * GAP) / columns,
    }),
    [width, columns, space],
  );
  const renderCard = useCallback(
    ({ item }) => (
      <ListingCard listing={item} note={noteOf?.(item)} style={cell} />
    ),
    [cell, noteOf],
  );

  return (
    <PagedList
      // A FlatList cannot change its number of columns.
      key={columns}
      numColumns={columns}
      columnWrapperStyle={styles.row}
      renderItem={renderCard}
      initialNumToRender={5}
      loading={<GridSkeleton columns={columns} cell={cell} />}
      {...props}
    />
  );
}
