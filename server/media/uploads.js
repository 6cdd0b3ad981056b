import { randomBytes } from 'node:crypto';
import { DAY } from '../../rules/limits.js';
import { inTransaction } from '../db/transaction.js';
import { enqueue } from '../jobs/queue.js';
import { invalid } from '../refusal.js';
import { fileNamesOf } from './photoStore.js';

const LOOSE_UPLOAD_LIFETIME = 7 * DAY;

export const photoUrl = key => `/media/${fileNamesOf(key).full}`;
export const thumbUrl = key => `/media/${fileNamesOf(key).thumb}`;

export const presentPhoto = ({ key, width, height }) => ({
  key,
  url: photoUrl(key),
  thumbUrl: thumbUrl(key),
  width,
  height,
});

/** Stores what `processPhoto` made, as a new upload. */
export async function saveUpload(
  { db, clock, photoStore },
  ownerId,
  { full, thumb, width, height },
) {
  const key = randomBytes(16).toString('hex');
  const names = fileNamesOf(key);
  // The row comes first, so that the clean-up knows of every file.
  await db
    .insertInto('uploads')
    .values({ key, owner_id: ownerId, width, height, loose_since: clock.now() })
    .execute();
  await Promise.all([
    photoStore.put(names.full, full),
    photoStore.put(names.thumb, thumb),
  ]);
  return presentPhoto({ key, width, height });
}

/**
 * Makes `holder` (such as "listing:7") keep exactly these uploads alive. With no
 * keys it lets go of all of them.
 */
export async function holdUploads({ db, clock }, holder, keys) {
  const before = await db
    .deleteFrom('upload_holders')
    .where('holder', '=', holder)
    .returning('upload_key')
    .execute();
  if (keys.length > 0) {
    await db
      .updateTable('uploads')
      .set({ loose_since: null })
      .where('key', 'in', keys)
      .execute();
    await db
      .insertInto('upload_holders')
      .columns(['holder', 'upload_key'])
      .expression(
        db
          .selectFrom('uploads')
          .select(row => [row.val(holder).as('holder'), 'key'])
          .where('key', 'in', keys),
      )
      .execute();
  }
  const released = before
    .map(row => row.upload_key)
    .filter(key => !keys.includes(key));
  if (released.length > 0) {
    await db
      .updateTable('uploads')
      .set({ loose_since: clock.now() })
      .where('key', 'in', released)
      .where(isLoose)
      .execute();
  }
}

const isLoose = ({ not, exists, selectFrom }) =>
  not(
    exists(
      selectFrom('upload_holders')
        .select('holder')
        .whereRef('upload_key', '=', 'uploads.key'),
    ),
  );

/**
 * Attaches the owner's own uploads to `holder` and returns `[{key, width, height}]`.
 * The `purpose` "public" serves listings and avatars; "message" serves one message.
 */
export async function attachUploads(
  tx,
  { ownerId, holder, purpose, keys, field },
) {
  const claimed =
    keys.length === 0
      ? []
      : await tx.db
          .updateTable('uploads')
          .set({ purpose })
          .where('key', 'in', keys)
          .where('owner_id', '=', ownerId)
          .where(is =>
            purpose === 'public'
              ? is('purpose', 'is', null).or('purpose', '=', 'public')
              : is('purpose', 'is', null),
          )
          .returning(['key', 'width', 'height'])
          .execute();
  if (claimed.length < keys.length) {
    throw invalid(field, 'problem.unknownPhoto');
  }
  await holdUploads(tx, holder, keys);
  return keys.map(key => claimed.find(upload => upload.key === key));
}

export async function isPublicUpload({ db }, key) {
  const upload = await db
    .selectFrom('uploads')
    .select('purpose')
    .where('key', '=', key)
    .executeTakeFirst();
  return Boolean(upload) && upload.purpose !== 'message';
}

async function discard(tx, narrow) {
  for (const { key } of await narrow(tx.db.deleteFrom('uploads'))
    .returning('key')
    .execute()) {
    await enqueue(tx, 'deletePhotoFiles', { key });
  }
}

export const discardUploadsOf = (tx, ownerId) =>
  discard(tx, uploads => uploads.where('owner_id', '=', ownerId));

export const discardLooseUploads = ctx =>
  inTransaction(ctx, tx =>
    discard(tx, uploads =>
      uploads
        .where('loose_since', '<=', ctx.clock.now() - LOOSE_UPLOAD_LIFETIME)
        .where(isLoose),
    ),
  );
