import i18next from 'i18next';
import {
  DEFAULT_LANGUAGE,
  LANGUAGES,
  TEXT_OPTIONS,
} from '../rules/locales/index.js';

const texts = i18next.createInstance();
texts.init({ ...TEXT_OPTIONS });

export const translatorFor = language => texts.getFixedT(language);

/** The first language in the request's Accept-Language that has a locale file. */
export function languageOf(request) {
  const asked = (request.headers['accept-language'] ?? '')
    .toLowerCase()
    .split(',');
  return (
    asked
      .map(entry => entry.trim().split(/[-;]/)[0])
      .find(code => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE
  );
}
