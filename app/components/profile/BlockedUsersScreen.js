import { useTranslation } from 'react-i18next';
import { useBlockedUsers, useSetBlocked } from '../../hooks/useBlocks';
import PersonCard from '../people/PersonCard';
import PersonList from '../people/PersonList';
import { Button, EmptyState, Text } from '../shared';
import OwnPage from './OwnPage';

function BlockedUser({ user }) {
  const { t } = useTranslation();
  const setBlocked = useSetBlocked(user);
  return (
    <PersonCard
      user={user}
      action={
        <Button
          compact
          variant="secondary"
          title={t('people.block.unblock')}
          aria-label={t('people.block.unblockNamed', {
            name: user.displayName,
          })}
          loading={setBlocked.isPending}
          onPress={() => setBlocked.mutate(false)}
        />
      }
    >
      <Text variant="caption">{t(`gear.kind.${user.kind}`)}</Text>
    </PersonCard>
  );
}

const renderUser = ({ item }) => <BlockedUser user={item} />;

function BlockedUsers() {
  const { t } = useTranslation();
  const list = useBlockedUsers();
  return (
    <PersonList
      list={list}
      renderItem={renderUser}
      header={
        list.items.length > 0 ? (
          <Text variant="caption">{t('people.block.effect')}</Text>
        ) : null
      }
      empty={
        <EmptyState
          icon="ban"
          title={t('people.block.empty')}
          text={t('people.block.emptyText')}
        />
      }
    />
  );
}

export default function BlockedUsersScreen() {
  const { t } = useTranslation();
  return (
    <OwnPage title={t('people.block.title')} icon="ban">
      <BlockedUsers />
    </OwnPage>
  );
}
