import { useTranslation } from 'react-i18next';
import { NOTIFICATION_KINDS } from '../../../rules/schemas/account';
import { useUpdateMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { RowGroup, ToggleRow } from '../shared';

const ICONS = {
  messages: 'chatbubble-ellipses',
  matches: 'sparkles',
  following: 'people',
  expired: 'time',
};

function MailSwitch({ kind, me }) {
  const { t } = useTranslation();
  const toast = useToast();
  const update = useUpdateMe();
  const { notifications } = update.isPending ? update.variables : me;
  return (
    <ToggleRow
      icon={ICONS[kind]}
      title={t(`settings.mail.${kind}`)}
      value={Boolean(me.email) && notifications[kind]}
      disabled={!me.email || update.isPending}
      onChange={wanted =>
        update.mutate(
          { notifications: { [kind]: wanted } },
          { onError: error => toast.error(error.message) },
        )
      }
    />
  );
}

export default function MailSettings({ me }) {
  const { t } = useTranslation();
  return (
    <RowGroup
      title={t('settings.mail.title')}
      footer={t(me.email ? 'settings.mail.footer' : 'settings.mail.noAddress')}
    >
      {NOTIFICATION_KINDS.map(kind => (
        <MailSwitch key={kind} kind={kind} me={me} />
      ))}
    </RowGroup>
  );
}
