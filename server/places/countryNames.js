import { LANGUAGES } from '../../rules/locales/index.js';

// The gazetteer's own names are English.
const COUNTRY_NAMES = new Map(
  LANGUAGES.filter(language => language !== 'en').map(language => [
    language,
    new Intl.DisplayNames(language, { type: 'region', fallback: 'none' }),
  ]),
);

/** A place with its country named in `language`. */
export const inLanguage = (place, language) => ({
  ...place,
  country: COUNTRY_NAMES.get(language)?.of(place.countryCode) ?? place.country,
});
