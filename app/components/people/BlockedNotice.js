import { useTranslation } from 'react-i18next';
import { useSetBlocked } from '../../hooks/useBlocks';
import { Banner } from '../shared';

export default function BlockedNotice({ user, style }) {
  const { t } = useTranslation();
  const setBlocked = useSetBlocked(user);
  return (
    <Banner
      tone="warning"
      icon="ban"
      title={t('people.block.isBlocked', { name: user.displayName })}
      action={{
        title: t('people.block.unblock'),
        loading: setBlocked.isPending,
        onPress: () => setBlocked.mutate(false),
      }}
      style={style}
    />
  );
}
