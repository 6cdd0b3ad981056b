import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATALOGUE } from '../../../rules/gear/catalogue';
import { useLargeText } from '../../hooks/useLargeText';
import { sizeText } from '../../utils/gearText';
import { Card, Text } from '../shared';
import useStyles from './Facts.styles';

/** What the listing states about its gear, as [label, value]. */
function factsOf(listing, t) {
  const { category, subtype, condition, facts } = listing;
  const fields = {
    brand: listing.brand,
    model: listing.model,
    size: sizeText(listing),
    year: listing.year,
    condition: condition && t(`gear.condition.${condition}`),
    category: t(`gear.category.${category}`),
    subtype: subtype && t(`gear.subtype.${subtype}`),
  };
  return [
    ...Object.entries(fields).map(([name, value]) => [
      t(`gear.field.${name}`),
      value,
    ]),
    ...CATALOGUE[category].facts.map(name => [
      t(`gear.fact.${name}.label`),
      facts?.[name] && t(`gear.fact.${name}.${facts[name]}`),
    ]),
  ].filter(([, value]) => value);
}

export default function Facts({ listing }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  return (
    <Card>
      <View role="list" style={styles.grid}>
        {factsOf(listing, t).map(([label, value]) => (
          <View
            key={label}
            role="listitem"
            accessible
            style={[styles.fact, isLargeText && styles.wide]}
          >
            <Text variant="caption">{label}</Text>
            <Text weight="700">{value}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
