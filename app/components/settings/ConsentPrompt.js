import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { USAGE_KEPT_DAYS } from '../../../rules/schemas/usage';
import { useUsageTracking } from '../../hooks/useUsageConsent';
import { useConfirm } from '../shared';

export default function ConsentPrompt() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  useUsageTracking(
    useCallback(
      () =>
        confirm({
          title: t('settings.usage.question'),
          message: t('settings.usage.text', { days: USAGE_KEPT_DAYS }),
          confirmLabel: t('settings.usage.agree'),
          cancelLabel: t('settings.usage.refuse'),
        }),
      [confirm, t],
    ),
  );
  return null;
}
