import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { priceInputText } from '../../../rules/money/readPrice';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import { changeFilters, useFiltersStore } from '../../context/filtersStore';
import { useLocationStore } from '../../context/location';
import { useFormat } from '../../hooks/useFormat';
import { useFacets } from '../../hooks/useListingSearch';
import { categoryOf, CHIP_FILTERS, countText } from '../../utils/facets';
import { readPriceRange } from '../../utils/readPriceRange';
import {
  Button,
  Chip,
  ChipRow,
  FormScroll,
  Header,
  Screen,
  Text,
  Touchable,
} from '../shared';
import CategoryRail from './CategoryRail';
import FacetChips from './FacetChips';
import {
  RadiusPicker,
  SortPicker,
  TypePicker,
  YearPicker,
} from './FilterPickers';
import useStyles from './FiltersScreen.styles';
import PriceRange from './PriceRange';

const priceTexts = ({ priceMin, priceMax }, currency) => ({
  priceMin: priceInputText(priceMin, currency),
  priceMax: priceInputText(priceMax, currency),
});

/** Edits a copy of the filters and the radius. Nothing counts until Apply. */
export default function FiltersScreen({ route, navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currency } = useFormat();
  const current = useFiltersStore();
  const location = useLocationStore();
  const [draft, setDraft] = useState(current.filters);
  const [radius, setRadius] = useState(location.radius);
  const [prices, setPrices] = useState(priceTexts(draft, currency));
  const { range, problems, isValid } = readPriceRange(prices, currency);
  const filters = changeFilters(draft, range);
  const { data: facets } = useFacets({ ...filters, radius }, undefined, {
    enabled: isValid,
  });
  const keepsCategory = route.params?.from === 'category';

  const change = changes => setDraft(changeFilters(draft, changes));
  const control = { filters, facets, onChange: change };

  function reset() {
    setDraft(keepsCategory ? { category: draft.category } : { q: draft.q });
    setPrices(priceTexts({}, currency));
  }

  function apply() {
    current.replace(filters);
    location.setRadius(radius);
    navigation.goBack();
  }

  return (
    <Screen
      style={styles.panes}
      header={
        <Header
          close
          title={t('browse.filters.title')}
          right={
            <Touchable onPress={reset} style={styles.reset}>
              <Text
                weight="600"
                color="onFill"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {t('browse.filters.reset')}
              </Text>
            </Touchable>
          }
        />
      }
      footer={
        <Button
          title={
            facets && isValid
              ? t('browse.filters.applyCount', {
                  listings: countText(filters, facets.total, t),
                })
              : t('browse.filters.apply')
          }
          disabled={!isValid}
          onPress={apply}
        />
      }
    >
      <CategoryRail
        value={categoryOf(filters)}
        offersAll={!keepsCategory}
        onChange={category => change({ category: category && [category] })}
      />
      <FormScroll style={styles.pane} contentContainerStyle={styles.controls}>
        {filters.q && (
          <ChipRow wrap label={t('common.search')}>
            <Chip label={filters.q} onRemove={() => change({ q: null })} />
          </ChipRow>
        )}
        <PriceRange
          texts={prices}
          problems={problems}
          currency={currency}
          onChange={setPrices}
        />
        {CHIP_FILTERS.map(name => (
          <FacetChips key={name} name={name} {...control} />
        ))}
        <YearPicker {...control} />
        <TypePicker {...control} />
        <RadiusPicker radius={radius} onChange={setRadius} />
        <SortPicker {...control} />
      </FormScroll>
    </Screen>
  );
}
