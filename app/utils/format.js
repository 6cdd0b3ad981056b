import { KM_PER_MILE } from '../../rules/geo';
import { DAY, HOUR, MINUTE } from '../../rules/limits';
import { convert } from '../../rules/money/convert';
import { minorDigits } from '../../rules/money/currencies';
import { formatPrice } from '../../rules/money/formatPrice';

const AGES = [
  ['years', 365 * DAY],
  ['months', 30 * DAY],
  ['weeks', 7 * DAY],
  ['days', DAY],
  ['hours', HOUR],
  ['minutes', MINUTE],
];

// A converted price is an estimate: three digits at most, and no cents.
function roughly(minor, currency) {
  const unit = 10 ** minorDigits(currency);
  return Math.round(Number(minor.toPrecision(3)) / unit) * unit;
}

// On Hermes each toLocaleString builds a native formatter, and every card shows a distance.
const numberFormats = new Map();
export function numberFormatOf(locale) {
  if (!numberFormats.has(locale)) {
    const formatter = new Intl.NumberFormat(locale);
    numberFormats.set(locale, value => formatter.format(value));
  }
  return numberFormats.get(locale);
}

export function createFormat({ t, locale, units, currency, rates }) {
  const number = numberFormatOf(locale);
  const inUnits = km => (units === 'mi' ? km / KM_PER_MILE : km);
  const length = km => `${number(Math.round(inUnits(km)))} ${units}`;
  const dateWith = options => time =>
    new Date(time).toLocaleString(locale, options);

  return {
    locale,
    units,
    currency,
    rates,
    number,
    price: (minor, code) => formatPrice(minor, code, locale),
    approximatePrice(minor, code) {
      const estimate =
        code !== currency &&
        roughly(convert(minor, code, currency, rates), currency);
      return estimate ? `≈ ${formatPrice(estimate, currency, locale)}` : null;
    },
    distance: km => (inUnits(km) < 1 ? `<1 ${units}` : length(km)),
    radius: length,
    rating: average =>
      average.toLocaleString(locale, {
        minimumFractionDigits: 1,
        maximumFractionDigits: 1,
      }),
    timeAgo(time) {
      const age = Date.now() - new Date(time).getTime();
      const [unit, span] = AGES.find(([, shortest]) => age >= shortest) ?? [];
      return unit
        ? t(`common.ago.${unit}`, { count: Math.floor(age / span) })
        : t('common.ago.now');
    },
    date: dateWith({ day: 'numeric', month: 'short', year: 'numeric' }),
    day: dateWith({ weekday: 'short', day: 'numeric', month: 'short' }),
    time: dateWith({ hour: 'numeric', minute: '2-digit' }),
    dayAndTime: dateWith({
      weekday: 'short',
      hour: 'numeric',
      minute: '2-digit',
    }),
    monthAndYear: dateWith({ month: 'long', year: 'numeric' }),
    year: time => String(new Date(time).getFullYear()),
  };
}
