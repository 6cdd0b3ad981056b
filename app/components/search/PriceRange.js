import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, TextField } from '../shared';
import useStyles from './FiltersScreen.styles';

/** `texts` and `problems` are keyed by priceMin and priceMax. */
export default function PriceRange({ texts, problems, currency, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Field label={t('browse.filters.price', { currency })}>
      <View style={styles.prices}>
        {Object.entries(texts).map(([name, text]) => (
          <TextField
            key={name}
            aria-label={t(`browse.filters.${name}Label`)}
            placeholder={t(`browse.filters.${name}`)}
            inputMode="decimal"
            value={text}
            onChangeText={typed => onChange({ ...texts, [name]: typed })}
            error={problems[name] && t(problems[name])}
            style={styles.price}
          />
        ))}
      </View>
    </Field>
  );
}
