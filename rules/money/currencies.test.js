import assert from 'node:assert/strict';
import { test } from 'node:test';
import iso4217 from 'currency-codes';
import fc from 'fast-check';
import { BUNDLED_RATES } from './bundledRates.js';
import { convert, toEuroCents } from './convert.js';
import {
  CURRENCIES,
  MAX_PRICE,
  currencyOfCountry,
  minorDigits,
} from './currencies.js';
import { formatPrice } from './formatPrice.js';

const RATES = {
  date: '2026-01-01',
  perEuro: { USD: 1.25, JPY: 160, IDR: 20000, KWD: 0.4 },
};

test('every currency has a bundled rate, and metals and retired codes are left out', () => {
  assert.deepEqual(Object.keys(BUNDLED_RATES.perEuro), CURRENCIES);
  assert.ok(CURRENCIES.includes('XCG'));
  for (const code of ['XAU', 'XXX', 'ANG', 'HRK'])
    assert.throws(() => minorDigits(code), /Unknown currency/);
});

test('minor digits follow ISO 4217, apart from a fixed list counted in whole units', () => {
  const differing = CURRENCIES.filter(
    code => minorDigits(code) !== (iso4217.code(code)?.digits ?? 2),
  );
  assert.equal(
    differing
      .map(code => (minorDigits(code) === 0 ? code : `${code}!`))
      .join(' '),
    'AMD AOA ARS CDF COP CRC GYD HUF IDR IQD IRR KHR KPW KZT LAK LBP LKR MGA MMK MNT MWK NGN PKR SDG SOS SSP SYP TZS UZS VES YER',
  );
});

test('a country gives its currency, or else the euro', () => {
  const expected = {
    ES: 'EUR',
    br: 'BRL',
    GB: 'GBP',
    CH: 'CHF',
    CW: 'XCG',
    BQ: 'USD',
    EH: 'MAD',
    NC: 'XPF',
    BG: 'EUR',
    ZZ: 'EUR',
  };
  for (const [country, currency] of Object.entries(expected))
    assert.equal(currencyOfCountry(country), currency);
  assert.equal(currencyOfCountry(undefined), 'EUR');
});

test('conversion respects each currency’s minor digits', () => {
  assert.equal(toEuroCents(12500, 'USD', RATES), 10000);
  assert.equal(toEuroCents(9500000, 'IDR', RATES), 47500);
  assert.equal(convert(10000, 'EUR', 'JPY', RATES), 16000);
  assert.equal(convert(16000, 'JPY', 'KWD', RATES), 40000);
  assert.throws(
    () => convert(1, 'GBP', 'EUR', RATES),
    /No exchange rate for GBP/,
  );
});

test('conversion keeps the order of prices, and a price in its own currency', () => {
  fc.assert(
    fc.property(
      fc.nat(MAX_PRICE),
      fc.constantFrom(...CURRENCIES),
      (minor, currency) => {
        assert.ok(
          toEuroCents(minor, currency, BUNDLED_RATES) <
            toEuroCents(minor + 1, currency, BUNDLED_RATES),
        );
        assert.equal(convert(minor, currency, currency, BUNDLED_RATES), minor);
      },
    ),
    { seed: 7, numRuns: 1000 },
  );
});

test('prices show decimals only when they have any', () => {
  assert.equal(formatPrice(89000, 'EUR', 'en'), '€890');
  assert.equal(formatPrice(1250, 'EUR', 'en'), '€12.50');
  assert.equal(formatPrice(105000, 'EUR', 'de'), '1.050\u00a0€');
  assert.equal(formatPrice(9500000, 'IDR', 'en'), 'IDR\u00a09,500,000');
});
