// The library has its own browser build, so this file needs no twin.
import { getLocales, usesMetricSystem } from 'react-native-localize';

/** The user's languages, most preferred first. */
export const deviceLocales = () =>
  getLocales().map(({ languageTag, languageCode, countryCode }) => ({
    languageTag,
    languageCode,
    countryCode,
  }));

export const usesMetric = () => usesMetricSystem();
