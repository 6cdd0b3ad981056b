import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSetBlocked } from '../../hooks/useBlocks';
import { useContact } from '../../hooks/useContact';
import { useMe } from '../../hooks/useMe';
import MessageButton from '../chat/MessageButton';
import FollowButton from '../people/FollowButton';
import { Banner, Button, IconButton } from '../shared';
import useStyles from './profile.styles';

export function EditProfileButton() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon="create-outline"
      title={t('people.edit.title')}
      onPress={() => navigation.navigate('EditProfile')}
      style={styles.grow}
    />
  );
}

function BlockedNotice({ user }) {
  const styles = useStyles();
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
      style={styles.fill}
    />
  );
}

/** The ways to keep in touch with the person of a public profile. */
export default function UserButtons({ user }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const me = useMe();
  const { call, visit } = useContact();
  if (me?.id === user.id) {
    return <EditProfileButton />;
  }
  if (user.blocked) {
    return <BlockedNotice user={user} />;
  }
  return (
    <>
      <FollowButton prominent user={user} style={styles.grow} />
      <MessageButton user={user} style={styles.growingFrame} />
      {user.phone && (
        <IconButton
          variant="outline"
          icon="call-outline"
          label={t('people.call')}
          onPress={() => call(user.phone)}
        />
      )}
      {user.website && (
        <IconButton
          variant="outline"
          icon="globe-outline"
          label={t('people.website')}
          onPress={() => visit(user.website)}
        />
      )}
    </>
  );
}
