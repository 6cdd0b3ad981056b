import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ownerMayMove } from '../../../rules/listingStates';
import { useIsBlocked } from '../../hooks/useBlocks';
import { useMarkRead } from '../../hooks/useThread';
import BlockedNotice from '../people/BlockedNotice';
import RatePrompt from '../people/RatePrompt';
import ReportSheet from '../report/ReportSheet';
import { Banner, OfflineBanner, Screen } from '../shared';
import CloseDealButton from './CloseDealButton';
import Composer from './Composer';
import useStyles from './Conversation.styles';
import ConversationHeader from './ConversationHeader';
import { reasonOf } from './labels';
import ListingHeader from './ListingHeader';
import MessageList from './MessageList';
import MessageMenu from './MessageMenu';

/** The one-tap first message, for someone who has not yet written about an active listing. */
function openerOf({ conversation: { listing, lastSeq }, messages, unsent }) {
  const isBlank = lastSeq === 0 && messages.length + unsent.length === 0;
  return isBlank && listing?.status === 'active' ? listing.type : null;
}

const mayCloseDeal = (userId, { listing, closed }) =>
  listing.ownerId === userId && !closed && ownerMayMove(listing.status, 'sold');

export default function Conversation({ userId, thread }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { conversation, messages, refusal } = thread;
  const { other, listing, closed } = conversation;
  const list = useRef(null);
  const [isAtEnd, setAtEnd] = useState(true);
  const [held, setHeld] = useState(null);
  const [reportedId, setReportedId] = useState(null);
  const isBlocked = useIsBlocked(other);
  useMarkRead(thread, isAtEnd);

  const whyClosed = closed ? reasonOf(t, closed) : refusal?.message;
  const reportOf = message =>
    message?.senderId === other.id && (() => setReportedId(message.id));
  const lastIncoming = messages.findLast(({ senderId }) => senderId !== userId);

  function footer() {
    if (isBlocked) {
      return <BlockedNotice user={other} />;
    }
    return whyClosed ? (
      <Banner tone="warning" text={whyClosed} />
    ) : (
      <Composer
        userId={userId}
        conversation={conversation}
        opener={openerOf(thread)}
        onSent={() => list.current?.scrollToOffset({ offset: 0 })}
      />
    );
  }

  return (
    <Screen
      header={
        <ConversationHeader
          conversation={conversation}
          onReport={reportOf(lastIncoming)}
        />
      }
      footer={footer()}
    >
      {listing && (
        <>
          <ListingHeader
            listing={listing}
            action={
              mayCloseDeal(userId, conversation) && (
                <CloseDealButton
                  listing={listing}
                  other={other}
                  onClosed={() => thread.refetch()}
                />
              )
            }
          />
          <View style={styles.strip}>
            <RatePrompt listing={listing} other={other} />
          </View>
        </>
      )}
      <OfflineBanner text={t('chat.thread.offline')} />
      <MessageList
        ref={list}
        userId={userId}
        thread={thread}
        isClosed={isBlocked || Boolean(whyClosed)}
        onAtEnd={setAtEnd}
        onHold={setHeld}
      />
      {held && (
        <MessageMenu
          message={held}
          onReport={reportOf(held)}
          onClose={() => setHeld(null)}
        />
      )}
      <ReportSheet
        target={reportedId && { type: 'message', id: reportedId }}
        onClose={() => setReportedId(null)}
      />
    </Screen>
  );
}
