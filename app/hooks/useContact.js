import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from './useToast';

// In "+49 (0)171 …" the bracketed zero is not dialled.
const dialled = phone =>
  phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');

/** Hands a phone number or a website to the system. */
export function useContact() {
  const { t } = useTranslation();
  const toast = useToast();
  const open = (url, target) =>
    Linking.openURL(url).catch(() =>
      toast.error(t('people.cannotOpen', { target })),
    );
  return {
    call: phone => open(`tel:${dialled(phone)}`, phone),
    visit: website => open(website, website),
  };
}
