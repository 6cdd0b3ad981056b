import { View } from 'react-native';
import { useListings } from '../../hooks/useListingSearch';
import { usePlaceInSearch } from '../../hooks/usePlaceInSearch';
import DeadEnd from '../feed/DeadEnd';
import { ListingGrid } from '../shared';
import OtherSearches from './OtherSearches';
import useStyles from './Results.styles';
import ResultsBar from './ResultsBar';

function NoResults({ filters, keepsCategory }) {
  const offer = usePlaceInSearch(filters);
  return (
    <DeadEnd filters={filters} foundNear={offer?.count > 0 && offer.place}>
      <OtherSearches filters={filters} keepsCategory={keepsCategory} />
    </DeadEnd>
  );
}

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
      empty={<NoResults filters={filters} keepsCategory={keepsCategory} />}
    />
  );
}
