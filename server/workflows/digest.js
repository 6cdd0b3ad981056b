import { DAY } from '../../rules/limits.js';
import { formatPrice } from '../../rules/money/formatPrice.js';
import { sendNotification, wantsMail } from '../accounts/notificationMail.js';
import { findUser } from '../accounts/users.js';
import { inTransaction } from '../db/transaction.js';
import { enqueue } from '../jobs/queue.js';
import { selectOpenNotices } from '../listings/matchNotices.js';
import { selectListings } from '../listings/presentListing.js';
import { inState, keepVisible } from '../listings/visibility.js';
import { translatorFor } from '../translate.js';

const LINES_PER_SECTION = 15;
const ITEMS_PER_MAIL = 1000;

/** For each kind of news, the listings for which it still holds. */
const STILL_NEWS = {
  matches: (ctx, userId) => selectOpenNotices(ctx, userId, []),
  following: (ctx, userId) =>
    selectListings(ctx)
      .where(inState(ctx, 'active'))
      .where(
        'listings.owner_id',
        'in',
        ctx.db
          .selectFrom('follows')
          .select('followee_id')
          .where('follower_id', '=', userId),
      ),
  expired: (ctx, userId) =>
    selectListings(ctx)
      .where('listings.owner_id', '=', userId)
      .where(inState(ctx, 'expired')),
};

async function newsFor(ctx, user, items) {
  const sections = [];
  for (const [kind, selectNews] of Object.entries(STILL_NEWS)) {
    const told = sections.flatMap(section => section.rows.map(row => row.id));
    const ids = items
      .filter(item => item.kind === kind && !told.includes(item.listing_id))
      .map(item => item.listing_id);
    if (ids.length > 0 && wantsMail(user, kind)) {
      const rows = await selectNews(ctx, user.id)
        .where('listings.id', 'in', ids)
        .orderBy('listings.id', 'desc')
        .execute();
      sections.push({ kind, rows: await keepVisible(ctx, rows, user.id) });
    }
  }
  return sections.filter(section => section.rows.length > 0);
}

function writeSection({ config }, { kind, rows }, language) {
  const t = translatorFor(language);
  const lines = rows.slice(0, LINES_PER_SECTION).map(row => {
    const price = row.price && formatPrice(row.price, row.currency, language);
    const summary = [row.title, price, row.place_name]
      .filter(Boolean)
      .join(' · ');
    // An expired listing opens only for its owner, in the app.
    const path = kind === 'expired' ? '/app/profile' : `/l/${row.id}`;
    return `- ${summary.replace(/\s+/g, ' ')}\n  ${config.publicUrl}${path}`;
  });
  const more = rows.length - lines.length;
  return [
    t(`mail.digest.${kind}`),
    ...lines,
    ...(more > 0 ? [t('mail.digest.more', { more })] : []),
  ].join('\n');
}

export async function sendDigest(ctx, { userId }) {
  const user = await findUser(ctx, userId);
  const items = await ctx.db
    .selectFrom('digest_items')
    .selectAll()
    .where('user_id', '=', userId)
    .limit(ITEMS_PER_MAIL)
    .execute();
  const sections = await newsFor(ctx, user, items);
  if (sections.length > 0) {
    await sendNotification(ctx, user, {
      kinds: sections.map(section => section.kind),
      subject: translatorFor(user.language)('mail.digest.subject'),
      text: sections
        .map(section => writeSection(ctx, section, user.language))
        .join('\n\n'),
    });
  }
  await inTransaction(ctx, async ({ db, clock }) => {
    for (const item of items) {
      await db
        .deleteFrom('digest_items')
        .where(is => is.and(item))
        .execute();
    }
    if (sections.length > 0) {
      const sent = { sent_at: clock.now() };
      await db
        .insertInto('digests')
        .values({ user_id: userId, ...sent })
        .onConflict(conflict => conflict.column('user_id').doUpdateSet(sent))
        .execute();
    }
  });
}

/** Queues a mail for everyone who has news and has had none for a day. */
export async function queueDigests(ctx) {
  const due = await ctx.db
    .selectFrom('digest_items')
    .leftJoin('digests', 'digests.user_id', 'digest_items.user_id')
    .select('digest_items.user_id')
    .distinct()
    .where(is =>
      is('sent_at', 'is', null).or('sent_at', '<=', ctx.clock.now() - DAY),
    )
    .execute();
  for (const { user_id: userId } of due) {
    await enqueue(
      ctx,
      'sendDigest',
      { userId },
      { uniqueKey: `digest:${userId}` },
    );
    await new Promise(setImmediate);
  }
}
