import { useTranslation } from 'react-i18next';
import { USAGE_KEPT_DAYS } from '../../../rules/schemas/usage';
import { openSystemSettings } from '../../device/systemSettings';
import { useUsageConsent } from '../../hooks/useUsageConsent';
import { RowGroup, ToggleRow, useConfirm } from '../shared';

export default function PrivacySettings() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { agreed, choose } = useUsageConsent();

  async function change(wanted) {
    if (await choose(wanted)) {
      return;
    }
    const goes = await confirm({
      title: t('settings.usage.blockedTitle'),
      message: t('settings.usage.blockedText'),
      confirmLabel: t('settings.usage.openSettings'),
    });
    if (goes) {
      openSystemSettings();
    }
  }

  return (
    <RowGroup
      title={t('settings.privacy')}
      footer={t('settings.usage.text', { days: USAGE_KEPT_DAYS })}
    >
      <ToggleRow
        icon="stats-chart"
        tint="success"
        title={t('settings.usage.title')}
        value={agreed}
        onChange={change}
      />
    </RowGroup>
  );
}
