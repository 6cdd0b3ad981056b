import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import en from '../locales/en.js';
import { CURRENCIES, MAX_PRICE } from './currencies.js';
import { formatPrice } from './formatPrice.js';
import { priceInputText, readPrice } from './readPrice.js';

const SEEDED = { seed: 7, numRuns: 1000 };
const anyCurrency = fc.constantFrom(...CURRENCIES);
const anyMinor = fc.oneof(fc.nat(MAX_PRICE), fc.nat(5000));

const READABLE = [
  ['EUR', null, ['', '  ']],
  [
    'EUR',
    65000,
    [
      '650',
      '650,-',
      '650.–',
      '€ 650',
      ' 650.00 ',
      '650€',
      '650 EUR',
      '650,- Euro',
      '650.',
    ],
  ],
  ['EUR', 65000, ['٦٥٠', '۶۵۰', '६५०', '６５０', '๖๕๐', '\u200f650\u00a0€']],
  [
    'EUR',
    125000,
    [
      '1.250',
      '1,250',
      '1 250',
      "1'250",
      '1’250',
      '1\u00a0250',
      '1\u202f250',
      '١٬٢٥٠',
    ],
  ],
  ['EUR', 1250, ['12,50', '12.5', '١٢٫٥']],
  ['EUR', 125050, ['1.250,50', '1,250.50', '1 250,5']],
  ['EUR', 50, ['.50', '0,5', '€,50']],
  ['CHF', 5000, ['Fr.50', 'Fr. 50.-', 'CHF 50']],
  ['SEK', 450000, ['4 500:-', '4500 kr']],
  ['BRL', 450000, ['R$ 4.500,00']],
  ['AUD', 90000, ['$900', 'A$900']],
  ['INR', 12500000, ['1,25,000', '₹1,25,000.00']],
  ['JPY', 60000, ['60,000', '¥60000', '60000円', '60000.00']],
  ['IDR', 9500000, ['9.500.000', 'Rp 9.500.000,-', 'Rp. 9.500.000']],
  ['TND', 1250500, ['1250.500', '1,250.500', '1250,5']],
];
const REFUSED = [
  [
    'EUR',
    'separators',
    ['1.2.3', '1,25,0', '12 50', '1250.000', '1.250.50', '1,250.000', '0.500'],
  ],
  ['EUR', 'negative', ['-5', '−5', '€ -5']],
  [
    'EUR',
    'notANumber',
    ['free', '€', '1e5', '2k', '650 or 700', '9'.repeat(2000)],
  ],
  ['EUR', 'range', ['600-700', '600 – 700']],
  ['EUR', 'otherCurrency', ['$650', '650 USD', '£650', '650 zł']],
  ['USD', 'otherCurrency', ['R$ 650', '650€']],
  ['EUR', 'decimals', ['12.3456']],
  ['EUR', 'tooHigh', ['1000000.01', '9'.repeat(30)]],
  ['JPY', 'wholeUnits', ['12.5']],
  ['KWD', 'ambiguous', ['1.250', '650,000']],
];

test('prices are read as people type them', () => {
  for (const [currency, minor, texts] of READABLE) {
    for (const text of texts)
      assert.deepEqual(readPrice(text, currency), { minor }, text);
  }
});

test('a refusal names its cause', () => {
  for (const [currency, cause, texts] of REFUSED) {
    assert.ok(en.gear.priceProblem[cause], cause);
    for (const text of texts) {
      assert.deepEqual(
        readPrice(text, currency),
        { problem: `gear.priceProblem.${cause}` },
        text,
      );
    }
  }
});

test('editing a listing leaves its price unchanged', () => {
  fc.assert(
    fc.property(anyMinor, anyCurrency, (minor, currency) => {
      assert.deepEqual(readPrice(priceInputText(minor, currency), currency), {
        minor,
      });
    }),
    SEEDED,
  );
});

test('a price copied from the screen is read back, or refused, but never misread', () => {
  const locale = fc.constantFrom(
    'en',
    'de',
    'fr',
    'de-CH',
    'en-IN',
    'pt-BR',
    'ar-EG',
  );
  fc.assert(
    fc.property(anyMinor, anyCurrency, locale, (minor, currency, language) => {
      const read = readPrice(formatPrice(minor, currency, language), currency);
      if (currency === 'EUR' || !read.problem)
        assert.deepEqual(read, { minor });
    }),
    SEEDED,
  );
});

test('any text gives a whole amount within the limit, or a problem', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(..."0159.,' -€") }),
  );
  fc.assert(
    fc.property(text, anyCurrency, (typed, currency) => {
      const { minor, problem } = readPrice(typed, currency);
      return (
        Boolean(problem) ||
        minor === null ||
        (Number.isInteger(minor) && minor >= 0 && minor <= MAX_PRICE)
      );
    }),
    SEEDED,
  );
});
