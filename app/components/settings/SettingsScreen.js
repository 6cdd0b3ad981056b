import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import { Header, Screen } from '../shared';
import AboutSettings from './AboutSettings';
import AccountSettings from './AccountSettings';
import DisplaySettings from './DisplaySettings';
import MailSettings from './MailSettings';
import PrivacySettings from './PrivacySettings';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Screen scroll header={<Header title={t('settings.title')} />}>
      <DisplaySettings />
      {me && <MailSettings me={me} />}
      <PrivacySettings />
      <AccountSettings me={me} />
      <AboutSettings />
    </Screen>
  );
}
