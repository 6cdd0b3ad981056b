import { View } from 'react-native';
import { useListings } from '../../hooks/useListingSearch';
import DeadEnd from '../feed/DeadEnd';
import { ListingGrid } from '../shared';
import OtherSearches from './OtherSearches';
import useStyles from './Results.styles';
import ResultsBar from './ResultsBar';

/** The cards that `filters` find, under `children` and the bar with their number. */
export default function Results({ filters, facets, keepsCategory, children }) {
  const styles = useStyles();
  const list = useListings(filters);
  return (
    <ListingGrid
      list={{
        ...list,
        refresh: () => Promise.all([list.refresh(), facets.refetch()]),
      }}
      header={
        <View style={styles.header}>
          {children}
          <ResultsBar
            filters={filters}
            facets={facets}
            keepsCategory={keepsCategory}
          />
        </View>
      }
      empty={
        <DeadEnd filters={filters}>
          <OtherSearches filters={filters} keepsCategory={keepsCategory} />
        </DeadEnd>
      }
    />
  );
}
