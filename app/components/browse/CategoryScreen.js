import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '../../../rules/gear/catalogue';
import { changeFilters, useFiltersStore } from '../../context/filtersStore';
import { useFacets } from '../../hooks/useListingSearch';
import { categoryOf } from '../../utils/facets';
import FilterPills from '../search/FilterPills';
import Results from '../search/Results';
import { Header, OfflineBanner, PlacePill, Screen } from '../shared';
import BrowseScreen from './BrowseScreen';
import FacetRows, { facetsOf } from './FacetRows';

/** The page opens on its route's category, and then follows a choice of another under Filters. */
function useCategoryFilters(category, navigation) {
  const { filters, change } = useFiltersStore();
  const opened = useRef(null);
  useFocusEffect(
    useCallback(() => {
      const chosen = categoryOf(useFiltersStore.getState().filters);
      if (opened.current === category && chosen && chosen !== category) {
        navigation.setParams({ category: chosen });
      } else {
        opened.current = category;
        change({ category: [category] });
      }
    }, [category, change, navigation]),
  );
  return { filters: changeFilters(filters, { category: [category] }), change };
}

function CategoryPage({ category, navigation }) {
  const { t } = useTranslation();
  const { filters, change } = useCategoryFilters(category, navigation);
  const names = facetsOf(category);
  const facets = useFacets(filters, names);

  return (
    <Screen
      wide
      header={
        <Header
          title={t(`gear.categories.${category}`)}
          right={<PlacePill />}
        />
      }
    >
      <OfflineBanner />
      <Results key={category} filters={filters} facets={facets} keepsCategory>
        <FacetRows
          names={names}
          isLoading={facets.isLoading}
          filters={filters}
          facets={facets.data}
          onChange={change}
        />
        <FilterPills
          filters={filters}
          except={['category', ...names]}
          onChange={change}
        />
      </Results>
    </Screen>
  );
}

export default function CategoryScreen({ route, navigation }) {
  const { category } = route.params;
  // A link can name anything.
  return CATEGORIES.includes(category) ? (
    <CategoryPage category={category} navigation={navigation} />
  ) : (
    <BrowseScreen navigation={navigation} />
  );
}
