import { findUser, isModerator } from '../accounts/users.js';
import { fileNamesOf } from '../media/photoStore.js';
import { found } from '../refusal.js';
import { selectMessages } from './messages.js';
import { findParticipant } from './participants.js';

const findReportHolding = ({ db }, key) =>
  db
    .selectFrom('upload_holders')
    .select('holder')
    .where('upload_key', '=', key)
    .where('holder', 'like', 'report:%')
    .executeTakeFirst();

const maySee = async (ctx, userId, message) =>
  (await findParticipant(ctx, message.conversation_id, userId)) ||
  (isModerator(ctx, await findUser(ctx, userId)) &&
    findReportHolding(ctx, message.photo_key));

/** The bytes of a message's photo, for its two people and, once reported, for moderators. */
export async function readMessagePhoto(ctx, userId, messageId) {
  const message = found(
    await selectMessages(ctx)
      .where('messages.id', '=', messageId)
      .where('uploads.key', 'is not', null)
      .executeTakeFirst(),
  );
  found(await maySee(ctx, userId, message));
  return found(await ctx.photoStore.get(fileNamesOf(message.photo_key).full));
}
