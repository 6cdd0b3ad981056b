import { useTranslation } from 'react-i18next';
import { useFiltersStore } from '../../context/filtersStore';
import { useFormat } from '../../hooks/useFormat';
import { useFacets } from '../../hooks/useListingSearch';
import { countText } from '../../utils/facets';
import { searchesWithOneFewer } from '../../utils/filterPills';
import { searchesForCloseSizes } from '../../utils/readSearch';
import { Button } from '../shared';
import PlaceOffer from './PlaceOffer';

/** Shows only if its search finds something. */
function SearchButton({ label, filters, onSearch }) {
  const { t } = useTranslation();
  const { data } = useFacets(filters, ['total'], {
    placeholderData: undefined,
  });
  return (
    data?.total > 0 && (
      <Button
        variant="secondary"
        title={`${label} · ${countText(filters, data.total, t)}`}
        onPress={() => onSearch(filters)}
      />
    )
  );
}

/** For a search that found nothing: the place that it names, close sizes, and one filter fewer. */
export default function OtherSearches({ filters, keepsCategory }) {
  const { t } = useTranslation();
  const format = useFormat();
  const replace = useFiltersStore(store => store.replace);
  const searches = [
    ...searchesForCloseSizes(filters).map(close => ({
      name: `close ${close.category}`,
      label: t('browse.closeSizes'),
      filters: close,
    })),
    ...searchesWithOneFewer(filters, { t, format })
      .filter(({ name }) => !keepsCategory || name !== 'category')
      .map(fewer => ({
        ...fewer,
        label: t('browse.without', { filter: fewer.label }),
      })),
  ];
  return (
    <>
      <PlaceOffer filters={filters} onSearch={replace} />
      {searches.map(({ name, ...search }) => (
        <SearchButton key={name} {...search} onSearch={replace} />
      ))}
    </>
  );
}
