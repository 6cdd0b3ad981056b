import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsBlocked } from '../../hooks/useBlocks';
import { useContact } from '../../hooks/useContact';
import { useMe } from '../../hooks/useMe';
import { useNarrowScreen } from '../../hooks/useNarrowScreen';
import MessageButton from '../chat/MessageButton';
import BlockedNotice from '../people/BlockedNotice';
import FollowButton from '../people/FollowButton';
import { Button, IconButton } from '../shared';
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

/** The ways to keep in touch with the person of a public profile. */
export default function UserButtons({ user }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const me = useMe();
  const { call, visit } = useContact();
  const isBlocked = useIsBlocked(user);
  // The website is also under About.
  const hasRoomForWebsite = !useNarrowScreen() || !user.phone;
  if (me?.id === user.id) {
    return <EditProfileButton />;
  }
  if (isBlocked) {
    return <BlockedNotice user={user} style={styles.fill} />;
  }
  return (
    <>
      <FollowButton prominent user={user} style={styles.grow} />
      <MessageButton user={user} style={styles.grow} />
      {user.phone && (
        <IconButton
          variant="outline"
          icon="call-outline"
          label={t('people.call')}
          onPress={() => call(user.phone)}
        />
      )}
      {user.website && hasRoomForWebsite && (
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
