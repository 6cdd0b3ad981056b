import { REGION_NAMES } from './geonames.js';
import { keysOfName } from './names.js';
import { groupBy, readRows } from './rows.js';

const RIDERS_LANGUAGES = ['en', 'de', 'fr', 'es', 'pt', 'it', 'nl'];
const KIND_OF_REGION =
  /\b(state of|province of|province|region|county|governorate|district|department|voivodeship|prefecture|oblast|parish)\b/gi;

const OTHER_NAMES = groupBy(
  readRows(new URL('areas.csv', import.meta.url), ','),
  ([area]) => area,
);
const otherNames = area =>
  OTHER_NAMES.get(area)?.flatMap(row => row.slice(1)) ?? [];

const countryName = (code, language) =>
  new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(code);

function countryNames(code) {
  const ownLanguage = new Intl.Locale('und', { region: code }).maximize()
    .language;
  return [
    ...[...RIDERS_LANGUAGES, ownLanguage].map(language =>
      countryName(code, language),
    ),
    ...countryName(code, 'en').split(' & '),
    ...otherNames(code),
    code,
  ];
}

function regionNames({ code, name, countryCode }) {
  if (!name) return [];
  // In the United States, GeoNames' codes are the postal ones.
  const postalCode = countryCode === 'US' ? [code.slice(3)] : [];
  return [
    name,
    name.replace(KIND_OF_REGION, ''),
    ...otherNames(`${countryCode} ${name}`),
    ...postalCode,
  ];
}

/** The regions that hold these places, by GeoNames code. */
export function regionsOf(places) {
  const codes = [...new Set(places.map(place => place.regionCode))];
  return new Map(
    codes.map((code, id) => {
      const countryCode = code.slice(0, 2);
      const name = REGION_NAMES.get(code) ?? '';
      const country = countryName(countryCode, 'en');
      return [code, { id, code, name, country, countryCode }];
    }),
  );
}

/** Pairs of a country's or region's key and the ids of the regions that it covers. */
export function areasOf(regions) {
  const entries = (names, covered) =>
    names.flatMap(keysOfName).map(key => ({ key, covered }));
  const all = [
    ...regions.flatMap(region => entries(regionNames(region), [region])),
    ...[...groupBy(regions, region => region.countryCode)].flatMap(
      ([code, covered]) => entries(countryNames(code), covered),
    ),
  ];
  return [...groupBy(all, entry => entry.key)].map(([key, group]) => [
    key,
    [...new Set(group.flatMap(entry => entry.covered.map(({ id }) => id)))],
  ]);
}
