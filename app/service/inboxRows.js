import { topicOf } from './conversations';

/**
 * The server's conversations joined with what only this device knows, latest first, as
 * `{id, conversation, time, unread, unsent?, typed?}`. One that was only opened is left out.
 */
export function inboxRows(userId, conversations, outbox, typedTexts) {
  const byTopic = new Map(
    [
      ...outbox
        .filter(entry => entry.conversation)
        .map(entry => ({ ...entry.conversation, id: entry.conversationId })),
      ...conversations,
    ].map(conversation => [topicOf(conversation), conversation]),
  );
  return [...byTopic]
    .map(([topic, conversation]) => {
      const queued = outbox.filter(({ conversationId }) =>
        [conversation.id, topic].includes(conversationId),
      );
      return {
        id: topic,
        conversation,
        time: queued.at(-1)?.queuedAt ?? Date.parse(conversation.lastMessageAt),
        unread: conversation.unread?.[userId] ?? 0,
        unsent: queued.find(entry => entry.failure) ?? queued.at(-1),
        typed: typedTexts[topic]?.trim(),
      };
    })
    .filter(row => row.conversation.lastSeq > 0 || row.unsent || row.typed)
    .sort((a, b) => b.time - a.time);
}

// Whoever answers a Wanted listing is the seller.
const sells = ({ conversation: { listing, other } }) =>
  (listing.ownerId === other.id) === (listing.type === 'wanted');

export const INBOX_FILTERS = {
  all: () => true,
  unread: row => row.unread > 0,
  selling: row => Boolean(row.conversation.listing) && sells(row),
  buying: row => Boolean(row.conversation.listing) && !sells(row),
};
