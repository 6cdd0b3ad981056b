import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFiltersStore } from '../../context/filtersStore';
import { useFormat } from '../../hooks/useFormat';
import { useFacets, useListings } from '../../hooks/useListingSearch';
import { countText, searchesWithOneFewer } from '../../utils/facets';
import DeadEnd from '../feed/DeadEnd';
import { Button, ListingGrid } from '../shared';
import useStyles from './Results.styles';
import ResultsBar from './ResultsBar';

/** Shows only if leaving its filter out finds something. */
function OneFewerButton({ label, filters }) {
  const { t } = useTranslation();
  const replace = useFiltersStore(store => store.replace);
  const { data } = useFacets(filters, ['total'], {
    placeholderData: undefined,
  });
  return (
    data?.total > 0 && (
      <Button
        variant="secondary"
        title={t('browse.without', {
          filter: label,
          listings: countText(filters, data.total, t),
        })}
        onPress={() => replace(filters)}
      />
    )
  );
}

/** The cards that `filters` find, under `children` and the bar with their number. */
export default function Results({ filters, facets, keepsCategory, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const list = useListings(filters);
  const wider = searchesWithOneFewer(filters, { t, format }).filter(
    ({ name }) => !keepsCategory || name !== 'category',
  );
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
          {wider.map(({ name, ...search }) => (
            <OneFewerButton key={name} {...search} />
          ))}
        </DeadEnd>
      }
    />
  );
}
