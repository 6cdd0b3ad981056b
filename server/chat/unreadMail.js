import { MINUTE } from '../../rules/limits.js';
import { sendNotification, wantsMail } from '../accounts/notificationMail.js';
import { findUser } from '../accounts/users.js';
import { enqueue } from '../jobs/queue.js';
import { translatorFor } from '../translate.js';
import { findConversation } from './conversations.js';
import { findParticipant } from './participants.js';

export const UNREAD_MAIL_DELAY = 15 * MINUTE;

/** One mail is due for each place where a participant stops reading with messages left. */
export const scheduleUnreadMail = (
  tx,
  { conversation_id, user_id, read_seq },
) =>
  enqueue(
    tx,
    'mailUnread',
    { conversationId: conversation_id, userId: user_id, readSeq: read_seq },
    {
      delay: UNREAD_MAIL_DELAY,
      uniqueKey: `unread:${conversation_id}:${user_id}:${read_seq}`,
    },
  );

export async function mailUnread(ctx, { conversationId, userId, readSeq }) {
  const user = await findUser(ctx, userId);
  const participant = await findParticipant(ctx, conversationId, userId);
  if (participant.read_seq !== readSeq || !wantsMail(user, 'messages')) {
    return;
  }
  const { other, listing, closed } = await findConversation(
    ctx,
    userId,
    conversationId,
  );
  if (closed) {
    return;
  }
  const t = translatorFor(user.language);
  const values = {
    count: participant.unread,
    name: other.displayName,
    title: listing?.title,
    url: `${ctx.config.publicUrl}/app/messages/${conversationId}`,
  };
  await sendNotification(ctx, user, {
    kinds: ['messages'],
    subject: t('chat.mail.subject', values),
    text: [
      listing ? t('chat.mail.about', values) : t('chat.mail.general', values),
      t('chat.mail.answer', values),
    ].join('\n\n'),
  });
}
