import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentUserId } from '../../context/session';
import { useWriteTo } from '../../hooks/useConversations';
import { useMe } from '../../hooks/useMe';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { Button } from '../shared';
import SubjectSheet from './SubjectSheet';

/**
 * Opens the conversation about a `listing`, or with a `user`, whose listings are
 * offered as its subject. Further props are Button's.
 */
export default function MessageButton({ listing, user, ...button }) {
  const { t } = useTranslation();
  const me = useMe();
  const requireSignIn = useRequireSignIn();
  const writeTo = useWriteTo();
  const [asking, setAsking] = useState(false);
  const other = listing?.owner ?? user;
  if (me?.id === other.id) {
    return null;
  }

  function begin() {
    // A visitor may have signed in as this very person.
    if (currentUserId() === other.id) {
      return;
    }
    if (listing || user.activeCount === 0) {
      writeTo(other, listing);
    } else {
      setAsking(true);
    }
  }

  return (
    <>
      <Button
        title={t('chat.message')}
        {...(listing
          ? { icon: 'chatbubble-ellipses' }
          : { variant: 'secondary' })}
        onPress={() => requireSignIn(begin)}
        {...button}
      />
      {asking && (
        <SubjectSheet
          userId={other.id}
          onChoose={subject => {
            setAsking(false);
            writeTo(other, subject);
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
