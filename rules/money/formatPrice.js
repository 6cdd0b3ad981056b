import { minorDigits } from './currencies.js';

// Making a formatter is slow on phones, and every card in a list needs one.
const formatters = new Map();

/** "€890" or "€12.50": decimals appear only when the price has any. */
export function formatPrice(minor, currency, locale) {
  const digits = minorDigits(currency);
  const amount = minor / 10 ** digits;
  const shownDigits = Number.isInteger(amount) ? 0 : digits;
  const key = `${locale} ${currency} ${shownDigits}`;
  if (!formatters.has(key)) {
    formatters.set(
      key,
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: shownDigits,
        maximumFractionDigits: shownDigits,
      }),
    );
  }
  return formatters.get(key).format(amount);
}
