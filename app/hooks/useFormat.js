import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BUNDLED_RATES } from '../../rules/money/bundledRates';
import { currencyOfCountry } from '../../rules/money/currencies';
import { locale } from '../config/i18n';
import { useSettingsStore } from '../context/settings';
import { deviceLocales } from '../device/locale';
import { createFormat } from '../utils/format';
import { useConfig } from './useConfig';

const regionalCurrency = currencyOfCountry(deviceLocales()[0]?.countryCode);

/** Writes prices, distances and times in the viewer's language, units and currency. */
export function useFormat() {
  const { t } = useTranslation();
  const units = useSettingsStore(settings => settings.units);
  const currency =
    useSettingsStore(settings => settings.currency) ?? regionalCurrency;
  const rates = useConfig().rates ?? BUNDLED_RATES;
  return useMemo(
    () => createFormat({ t, locale, units, currency, rates }),
    [t, units, currency, rates],
  );
}
