import { useTranslation } from 'react-i18next';
import { isBusiness } from '../../../rules/schemas/account';
import { useConfirm } from '../shared';

/** Gives `mayBeSaved(profile, before?)`, which asks before a home spot becomes a public base. */
export function useConfirmPublicBase() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (profile, before = { kind: 'rider' }) =>
    !isBusiness(profile.kind) ||
    isBusiness(before.kind) ||
    confirm({
      title: t('auth.publicBase.title'),
      message: t('auth.publicBase.text', { place: profile.homeSpot.name }),
      confirmLabel: t('auth.publicBase.confirm'),
    });
}
