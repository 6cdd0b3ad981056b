import { useTranslation } from 'react-i18next';
import { useConfig } from '../../hooks/useConfig';
import { useContact } from '../../hooks/useContact';

/** The operator's terms and privacy pages, as far as they are set: `[{title, open}]`. */
export function useLegalPages() {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = useConfig();
  const { visit } = useContact();
  return [
    [t('settings.terms.terms'), termsUrl],
    [t('settings.terms.privacy'), privacyUrl],
  ]
    .filter(([, url]) => url)
    .map(([title, url]) => ({ title, open: () => visit(url) }));
}
