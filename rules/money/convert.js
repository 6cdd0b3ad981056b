import { minorDigits } from './currencies.js';

function minorUnitsPerEuroCent(currency, rates) {
  const rate = currency === 'EUR' ? 1 : rates.perEuro[currency];
  if (!(rate > 0)) throw new RangeError(`No exchange rate for ${currency}`);
  return (rate * 10 ** minorDigits(currency)) / 100;
}

/** A price in euro cents, left unrounded so that prices in one currency keep their order. */
export function toEuroCents(minor, currency, rates) {
  return minor / minorUnitsPerEuroCent(currency, rates);
}

/** A price in another currency's minor units. `rates` is `{date, perEuro}`. */
export function convert(minor, from, to, rates) {
  return Math.round(
    toEuroCents(minor, from, rates) * minorUnitsPerEuroCent(to, rates),
  );
}
