import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { TEXT_LENGTH } from '../../../rules/limits';
import { useFiltersStore } from '../../context/filtersStore';
import { useFacets } from '../../hooks/useListingSearch';
import { useRememberSearch } from '../../hooks/useRecentSearches';
import {
  Header,
  OfflineBanner,
  PlacePill,
  Screen,
  SearchField,
} from '../shared';
import FilterPills from './FilterPills';
import RecentSearches from './RecentSearches';
import Results from './Results';
import useStyles from './SearchScreen.styles';
import Suggestions from './Suggestions';

export default function SearchScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { filters, change, replace } = useFiltersStore();
  const facets = useFacets(filters, ['total']);
  // Text that was typed but not yet searched for.
  const [typed, setTyped] = useState(null);
  useRememberSearch(filters);
  // The words belong to this screen: the next search starts with an empty field.
  useEffect(() => () => change({ q: null }), [change]);

  function type(text) {
    setTyped(text);
    if (text.trim() === '') {
      change({ q: null });
    }
  }

  function search(next) {
    replace(next);
    setTyped(null);
    Keyboard.dismiss();
  }

  const text = typed ?? filters.q ?? '';
  const withText = { ...filters, q: text.trim() };

  return (
    <Screen
      wide
      header={<Header title={t('common.search')} right={<PlacePill />} />}
    >
      <OfflineBanner />
      <SearchField
        autoFocus={!filters.q}
        label={t('browse.search.label')}
        placeholder={t('browse.search.placeholder')}
        maxLength={TEXT_LENGTH.query.max}
        value={text}
        onChangeText={type}
        onSubmitEditing={() => search(withText)}
        style={styles.field}
      />
      <FilterPills
        filters={filters}
        except={['q']}
        onChange={change}
        onReset={() => replace({ q: filters.q })}
      />
      {typed?.trim() ? (
        <Suggestions filters={withText} onSearch={search} />
      ) : (
        <Results filters={filters} facets={facets}>
          {!filters.q && <RecentSearches onChoose={search} />}
        </Results>
      )}
    </Screen>
  );
}
