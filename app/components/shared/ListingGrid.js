import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../context/theme';
import ListingCard, { ListingCardSkeleton } from './ListingCard';
import useStyles, { GAP } from './ListingGrid.styles';
import PagedList from './PagedList';

const SKELETON_ROWS = 3;

const columnsAt = width => (width >= 1000 && 5) || (width >= 700 && 4) || 2;

/** Listing cards across the window's full width. Further props are PagedList's. */
export default function ListingGrid({ noteOf, onPressListing, ...props }) {
  const styles = useStyles();
  const { space } = useTheme();
  const { t } = useTranslation();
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
      <ListingCard
        listing={item}
        note={noteOf?.(item)}
        onPress={onPressListing}
        style={cell}
      />
    ),
    [cell, noteOf, onPressListing],
  );

  return (
    <PagedList
      // A FlatList cannot change its number of columns.
      key={columns}
      numColumns={columns}
      columnWrapperStyle={styles.row}
      renderItem={renderCard}
      initialNumToRender={5}
      loading={
        <View role="progressbar" aria-label={t('common.loading')}>
          {Array.from({ length: SKELETON_ROWS }, (_, row) => (
            <View key={row} style={styles.row}>
              {Array.from({ length: columns }, (__, column) => (
                <ListingCardSkeleton key={column} style={cell} />
              ))}
            </View>
          ))}
        </View>
      }
      {...props}
    />
  );
}
