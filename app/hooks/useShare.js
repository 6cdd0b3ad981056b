import { useTranslation } from 'react-i18next';
import { shareLink } from '../device/share';
import { absoluteUrl } from '../service/http';
import { track } from '../service/usage';
import { useConfig } from './useConfig';
import { useToast } from './useToast';

export function useShare() {
  const { t } = useTranslation();
  const { publicUrl = '' } = useConfig();
  const toast = useToast();

  async function share(title, path) {
    try {
      const url = absoluteUrl(publicUrl + path);
      const outcome = await shareLink({ title, url });
      if (outcome === 'copied') {
        toast.success(t('settings.share.copied'));
      }
      if (outcome !== 'dismissed') {
        track('link_shared');
      }
    } catch {
      toast.error(t('settings.share.failed'));
    }
  }

  return {
    shareListing: listing => share(listing.title, `/l/${listing.id}`),
    shareUser: user => share(user.displayName, `/u/${user.id}`),
  };
}
