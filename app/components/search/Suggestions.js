import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { suggestGear } from '../../../rules/gear/suggest';
import { categoryOf } from '../../utils/facets';
import { GearIcon, Icon, Row, RowGroup, useBottomRoom } from '../shared';
import PlaceOffer from './PlaceOffer';
import useStyles from './SearchScreen.styles';

/** What was typed, the brands and models that it may be the start of, and a place that it names. */
export default function Suggestions({ filters, onSearch }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const paddingBottom = useBottomRoom();
  const { q: text } = filters;
  const category = categoryOf(filters);
  const onChoose = q => onSearch({ ...filters, q });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.suggestions, { paddingBottom }]}
    >
      <RowGroup>
        <Row
          left={<Icon name="search-outline" size={22} color="accent" />}
          title={t('browse.search.run', { query: text })}
          onPress={() => onChoose(text)}
        />
        {suggestGear(text, { category }).map(({ label, category: kind }) => (
          <Row
            key={label}
            left={
              kind ? (
                <GearIcon category={kind} size={22} />
              ) : (
                <Icon name="pricetag-outline" size={22} color="muted" />
              )
            }
            title={label}
            value={kind ? t(`gear.category.${kind}`) : t('gear.field.brand')}
            right={null}
            onPress={() => onChoose(label)}
          />
        ))}
      </RowGroup>
      <PlaceOffer filters={filters} onSearch={onSearch} />
    </ScrollView>
  );
}
