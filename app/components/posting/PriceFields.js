import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { minorDigits } from '../../../rules/money/currencies';
import { readPrice } from '../../../rules/money/readPrice';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';
import { usePlaceCurrency } from '../../hooks/usePlaceCurrency';
import { Banner, CurrencySelect, TextField, ToggleRow } from '../shared';
import useStyles from './PostForm.styles';

// With every decimal, so that "1.250" is seen to be thousands.
function spelledOut(minor, currency, locale) {
  const digits = minorDigits(currency);
  return (minor / 10 ** digits).toLocaleString(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
}

/** The currency follows the place until a price is typed; after that a change is only offered. */
export default function PriceFields({
  values,
  errors,
  change,
  anchor,
  inputRef,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const sideBySide = !useLargeText();
  const local = usePlaceCurrency(values.location);
  const [chosenByHand, setChosenByHand] = useState(false);
  const currency = values.currency ?? local ?? format.currency;
  const { minor } = readPrice(values.price, currency);
  const selling = values.type === 'sell';

  const echo =
    minor > 0 &&
    t('post.form.understood', {
      value: spelledOut(minor, currency, format.locale),
    });

  return (
    <View style={styles.stack}>
      <View
        {...anchor('price', 'currency')}
        style={sideBySide ? styles.pair : styles.section}
      >
        <TextField
          ref={inputRef}
          label={t(selling ? 'gear.field.price' : 'post.form.budget')}
          inputMode="decimal"
          hint={echo || (!selling && t('post.form.budgetHint'))}
          value={values.price}
          error={errors.price}
          onChangeText={price =>
            change({ price, currency: price || chosenByHand ? currency : null })
          }
          style={sideBySide && styles.main}
        />
        <CurrencySelect
          label={t('post.form.currency')}
          local={local}
          value={currency}
          error={errors.currency}
          onChange={code => {
            setChosenByHand(true);
            change({ currency: code });
          }}
          style={sideBySide && styles.half}
        />
      </View>
      {local && local !== currency && !chosenByHand && (
        <Banner
          text={t('post.form.localCurrency', {
            currency,
            local,
            place: values.location.name,
          })}
          action={{
            title: t('post.form.useCurrency', { local }),
            onPress: () => change({ currency: local }),
          }}
        />
      )}
      {selling && (
        <ToggleRow
          title={t('post.form.negotiable')}
          value={values.negotiable}
          onChange={negotiable => change({ negotiable })}
          style={styles.flush}
        />
      )}
    </View>
  );
}
