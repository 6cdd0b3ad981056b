import { i18n } from '../config/i18n';
import { createFormat } from './format';

const formatWith = settings =>
  createFormat({
    t: i18n.t,
    locale: 'en-IE',
    units: 'km',
    currency: 'EUR',
    rates: { perEuro: { GBP: 0.86 } },
    ...settings,
  });

test('distances are whole, in the chosen unit, and never under "<1"', () => {
  expect([0, 1, 40, 1200].map(formatWith().distance)).toEqual([
    '<1 km',
    '1 km',
    '40 km',
    '1,200 km',
  ]);
  expect([0, 1, 40].map(formatWith({ units: 'mi' }).distance)).toEqual([
    '<1 mi',
    '<1 mi',
    '25 mi',
  ]);
});

test('only a foreign price gets an estimate', () => {
  const { approximatePrice } = formatWith();
  expect(approximatePrice(42000, 'GBP')).toBe('≈ €488');
  expect(approximatePrice(4200, 'GBP')).toBe('≈ €49');
  expect(approximatePrice(42000, 'EUR')).toBeNull();
});

test.each([
  ['en', -5, 'just now'],
  ['en', 1, '1 minute ago'],
  ['en', 150, '2 hours ago'],
  ['de', 3 * 24 * 60, 'vor 3 Tagen'],
])('in %s, %i minutes back is "%s"', (language, minutes, words) => {
  const { timeAgo } = formatWith({ t: i18n.getFixedT(language) });
  expect(timeAgo(Date.now() - minutes * 60_000)).toBe(words);
});
