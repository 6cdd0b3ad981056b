import { useTranslation } from 'react-i18next';
import { useFollowers } from '../../hooks/useFollowing';
import { useMe } from '../../hooks/useMe';
import { useShare } from '../../hooks/useShare';
import FollowButton from '../people/FollowButton';
import PersonCard from '../people/PersonCard';
import PersonList from '../people/PersonList';
import Standing from '../people/Standing';
import { EmptyState } from '../shared';
import OwnPage from './OwnPage';

const renderFollower = ({ item }) => (
  <PersonCard user={item} action={<FollowButton user={item} />}>
    <Standing user={item} />
  </PersonCard>
);

function Followers() {
  const { t } = useTranslation();
  const me = useMe();
  const { shareUser } = useShare();
  return (
    <PersonList
      list={useFollowers()}
      renderItem={renderFollower}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('people.own.noFollowers')}
          text={t('people.own.noFollowersText')}
          actions={[
            { title: t('people.profile.share'), onPress: () => shareUser(me) },
          ]}
        />
      }
    />
  );
}

export default function FollowersScreen() {
  const { t } = useTranslation();
  return (
    <OwnPage title={t('people.profile.followers')} icon="people-outline">
      <Followers />
    </OwnPage>
  );
}
