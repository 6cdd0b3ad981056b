import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { DEFAULT_LANGUAGE, LANGUAGES, TEXT_OPTIONS } from '../../rules/locales';
import { deviceLocales } from '../device/locale';

const spoken = deviceLocales().find(({ languageCode }) =>
  LANGUAGES.includes(languageCode),
);

/** The tag that numbers and dates are written in, such as de-CH. */
export const locale = spoken?.languageTag ?? DEFAULT_LANGUAGE;

export const i18n = i18next.createInstance();
i18n
  .use(initReactI18next)
  .init({ ...TEXT_OPTIONS, lng: spoken?.languageCode ?? DEFAULT_LANGUAGE });
