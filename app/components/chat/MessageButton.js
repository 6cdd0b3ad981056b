import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { currentUserId } from '../../context/session';
import {
  useOpenConversation,
  useStartConversation,
} from '../../hooks/useConversations';
import { useMe } from '../../hooks/useMe';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { Button, Text } from '../shared';
import useStyles from './MessageButton.styles';
import SubjectSheet from './SubjectSheet';

/**
 * Opens the conversation about a `listing`, or asks a `user` what it is about.
 * Further props are Button's.
 */
export default function MessageButton({ listing, user, style, ...button }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const me = useMe();
  const requireSignIn = useRequireSignIn();
  const start = useStartConversation();
  const open = useOpenConversation();
  const [asking, setAsking] = useState(false);
  const otherId = listing?.ownerId ?? user.id;
  if (me?.id === otherId) {
    return null;
  }

  const startAbout = subject =>
    start.mutate(subject, {
      onSuccess(conversation) {
        setAsking(false);
        open(conversation);
      },
    });

  function begin() {
    // A visitor may have signed in as this very person.
    if (currentUserId() === otherId) {
      return;
    }
    if (listing) {
      startAbout({ listingId: listing.id });
    } else {
      start.reset();
      setAsking(true);
    }
  }

  return (
    <View style={[styles.column, style]}>
      {listing && start.error && (
        <Text role="alert" variant="caption" color="danger">
          {start.error.message}
        </Text>
      )}
      <Button
        title={t('chat.message')}
        {...(listing
          ? { icon: 'chatbubble-ellipses' }
          : { variant: 'secondary' })}
        loading={start.isPending}
        onPress={() => requireSignIn(begin)}
        {...button}
      />
      {asking && (
        <SubjectSheet
          userId={otherId}
          error={start.error}
          isBusy={start.isPending}
          onChoose={startAbout}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}
