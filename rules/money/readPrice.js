import { MAX_PRICE, minorDigits } from './currencies.js';
import { currenciesOfSign } from './currencySigns.js';
import { withLatinDigits } from './latinDigits.js';

const LONGEST_TEXT = 60;
// Groups of three, or the Indian twos before a last three, all with one separator.
const GROUPED =
  /^[1-9](?:\d{0,2}([., '])\d{3}(?:\1\d{3})*|\d?([, ])(?:\d{2}\2)+\d{3})$/;

const problem = cause => ({ problem: `gear.priceProblem.${cause}` });

/**
 * Reads a price as people type it: `{minor}`, which is null for empty text, or `{problem}` with
 * the locale key of the cause. Whether zero is allowed is left to the caller.
 */
export function readPrice(text, currency) {
  const plain = tidy(text);
  if (plain === '') return { minor: null };
  if (plain.length > LONGEST_TEXT) return problem('notANumber');

  // "650,-" and "650:-" say that there are no cents.
  const parts = plain
    .replace(/(\d)[.,:] ?-{1,2}(?!\d)/, '$1')
    .match(/^(\D*)(\d(?:.*\d)?)(\D*)$/);
  if (!parts) return problem('notANumber');
  const [, before, figure, after] = parts;
  if (before.includes('-')) return problem('negative');
  if (figure.includes('-')) return problem('range');
  if (/[^\d., ']/.test(figure)) return problem('notANumber');

  // The point in ".50" is a decimal point; the one in "Fr.50" is not.
  const startsWithPoint = /(?:^|[^\p{L}/])[.,]$/u.test(before);
  const signs = [
    startsWithPoint ? before.slice(0, -1) : before,
    after.replace(/^[.,]/, ''),
  ];
  for (const sign of signs.filter(side => side.trim() !== '')) {
    const meanings = currenciesOfSign(sign);
    if (meanings.length === 0) return problem('notANumber');
    if (!meanings.includes(currency)) return problem('otherCurrency');
  }
  return readFigure(
    startsWithPoint ? `0.${figure}` : figure,
    minorDigits(currency),
  );
}

/** A stored price as the text of its field, which `readPrice` reads back unchanged. */
export function priceInputText(minor, currency) {
  if (minor === null || minor === undefined) return '';
  const digits = minorDigits(currency);
  const amount = minor / 10 ** digits;
  if (Number.isInteger(amount)) return String(amount);
  // Exactly three decimals would look like thousands.
  if (digits === 3) return amount.toFixed(minor % 10 === 0 ? 2 : 4);
  return amount.toFixed(digits);
}

function tidy(text) {
  return withLatinDigits(text.replace(/[’‘´`ʼ]/g, "'").normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

function readFigure(figure, digits) {
  if (digits === 3 && /^[1-9]\d{0,2}[.,]\d{3}$/.test(figure))
    return problem('ambiguous');
  if (isWholeNumber(figure)) return toMinor(figure, '', digits);

  const [, whole, point, decimals] = figure.match(/^(.+)([.,])(\d+)$/) ?? [];
  if (!whole || whole.includes(point) || !isWholeNumber(whole))
    return problem('separators');
  // "1250.000" is as likely a slip in grouping as it is three decimals.
  if (decimals.length === 3 && digits !== 3) return problem('separators');
  if (/[1-9]/.test(decimals.slice(digits)))
    return problem(digits === 0 ? 'wholeUnits' : 'decimals');
  return toMinor(whole, decimals, digits);
}

function isWholeNumber(figure) {
  return /^\d+$/.test(figure) || GROUPED.test(figure);
}

function toMinor(whole, decimals, digits) {
  const minor = Number(
    whole.replace(/\D/g, '') + decimals.padEnd(digits, '0').slice(0, digits),
  );
  return minor > MAX_PRICE ? problem('tooHigh') : { minor };
}
