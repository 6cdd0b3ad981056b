import { isAddressRefused } from '../jobs/mailer.js';
import { sign } from '../signing.js';
import { translatorFor } from '../translate.js';

/** The link that turns these kinds of notification off without signing in. */
export function unsubscribeUrl(ctx, userId, kinds) {
  const query = { user: String(userId), kinds: kinds.join() };
  const signature = sign(ctx, 'unsubscribe', query.user, query.kinds);
  return `${ctx.config.publicUrl}/unsubscribe?${new URLSearchParams({ ...query, signature })}`;
}

/** Mails a `users` row, with the way to stop these `kinds`. Call it from a job. */
export async function sendNotification(ctx, user, { kinds, subject, text }) {
  const url = unsubscribeUrl(ctx, user.id, kinds);
  const mail = {
    to: user.email,
    subject,
    text: `${text}\n\n${translatorFor(user.language)('mail.unsubscribe', { url })}\n`,
    headers: {
      'List-Unsubscribe': `<${url}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
  try {
    await ctx.mailer.send(mail);
  } catch (error) {
    // Mail servers distrust a sender who keeps trying a dead address.
    if (!isAddressRefused(error)) {
      throw error;
    }
    ctx.log.warn({ err: error }, 'a notification was refused and dropped');
  }
}

/** Whether a `users` row can and wants to get mail of this kind. */
export const wantsMail = (user, kind) =>
  user.status === 'active' && Boolean(user.email && user[`notify_${kind}`]);
