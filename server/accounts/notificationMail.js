import { sign } from '../signing.js';
import { translatorFor } from '../translate.js';

/** The link that turns these kinds of notification off without signing in. */
export function unsubscribeUrl(ctx, userId, kinds) {
  const query = { user: String(userId), kinds: kinds.join() };
  const signature = sign(ctx, 'unsubscribe', query.user, query.kinds);
  return `${ctx.config.publicUrl}/unsubscribe?${new URLSearchParams({ ...query, signature })}`;
}

/** Mails a `users` row, with the way to stop these `kinds`. Call it from a job. */
export function sendNotification(ctx, user, { kinds, subject, text }) {
  const url = unsubscribeUrl(ctx, user.id, kinds);
  return ctx.mailer.send({
    to: user.email,
    subject,
    text: `${text}\n\n${translatorFor(user.language)('mail.unsubscribe', { url })}\n`,
    headers: {
      'List-Unsubscribe': `<${url}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  });
}

/** Whether a `users` row can and wants to get mail of this kind. */
export const wantsMail = (user, kind) =>
  user.status === 'active' && Boolean(user.email && user[`notify_${kind}`]);
