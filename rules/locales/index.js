import de from './de.js';
import en from './en.js';

export const LOCALES = { en, de };
export const LANGUAGES = Object.keys(LOCALES);
export const DEFAULT_LANGUAGE = 'en';

/** The i18next options that the app and the server share. */
export const TEXT_OPTIONS = {
  resources: Object.fromEntries(
    LANGUAGES.map(language => [language, { translation: LOCALES[language] }]),
  ),
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // Text is escaped where it enters a page, not here.
  interpolation: { escapeValue: false },
};
