import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useConfig } from '../../hooks/useConfig';

/** The operator's terms and privacy pages, as far as they are set: `[{title, open}]`. */
export function useLegalPages() {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = useConfig();
  return [
    [t('settings.terms.terms'), termsUrl],
    [t('settings.terms.privacy'), privacyUrl],
  ]
    .filter(([, url]) => url)
    .map(([title, url]) => ({ title, open: () => Linking.openURL(url) }));
}
