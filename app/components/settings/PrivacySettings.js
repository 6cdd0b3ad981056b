import { useTranslation } from 'react-i18next';
import { USAGE_KEPT_DAYS } from '../../../rules/schemas/usage';
import { openSystemSettings } from '../../device/systemSettings';
import { useUsageConsent } from '../../hooks/useUsageConsent';
import { Row, RowGroup, ToggleRow, useConfirm } from '../shared';
import { useLegalPages } from './useLegalPages';

export default function PrivacySettings() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { agreed, choose } = useUsageConsent();
  const pages = useLegalPages();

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
    <RowGroup title={t('settings.privacy')}>
      <ToggleRow
        icon="stats-chart"
        tint="success"
        title={t('settings.usage.title')}
        subtitle={t('settings.usage.text', { days: USAGE_KEPT_DAYS })}
        value={agreed}
        onChange={change}
      />
      {pages.map(({ title, open }) => (
        <Row
          key={title}
          role="link"
          icon="document-text"
          tint="success"
          title={title}
          onPress={open}
        />
      ))}
    </RowGroup>
  );
}
