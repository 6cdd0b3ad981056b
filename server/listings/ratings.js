import { DAY, PAGE_SIZE } from '../../rules/limits.js';
import { PERSON_COLUMNS, presentPerson } from '../accounts/presentUser.js';
import { addRating } from '../accounts/users.js';
import { pageNewestFirst } from '../db/paging.js';
import { inTransaction } from '../db/transaction.js';
import { isoTime } from '../db/values.js';
import { idsBlockedBy, idsHiddenFrom } from '../people/blocks.js';
import { lockPair } from '../people/pair.js';
import { found, Refusal } from '../refusal.js';
import { syncOwnerCards } from '../search/sync.js';
import { openListing } from './visibility.js';

const REMINDER_LIFETIME = 30 * DAY;

/**
 * The user's deals, each joined with the other party and the user's own rating.
 * Deleting the listing or blocking the other does not spare anyone a rating.
 */
const dealsOf = ({ db }, userId) =>
  db
    .selectFrom('listings')
    .innerJoin('users', join =>
      join.on(is =>
        is(
          'users.id',
          '=',
          is
            .case()
            .when('listings.owner_id', '=', userId)
            .then(is.ref('listings.buyer_id'))
            .else(is.ref('listings.owner_id'))
            .end(),
        ),
      ),
    )
    .leftJoin('ratings', join =>
      join
        .onRef('ratings.listing_id', '=', 'listings.id')
        .on('ratings.rater_id', '=', userId),
    )
    .select(['listings.id', 'title', 'stars', 'note', ...PERSON_COLUMNS])
    .where(is => is('owner_id', '=', userId).or('buyer_id', '=', userId))
    .where('buyer_id', 'is not', null);

const findDeal = (ctx, userId, listingId) =>
  dealsOf(ctx, userId).where('listings.id', '=', listingId).executeTakeFirst();

const presentDeal = deal => ({
  listingId: String(deal.id),
  title: deal.title,
  person: presentPerson(deal),
  canRate: deal.stars === null && deal.user_status === 'active',
  stars: deal.stars,
  note: deal.note,
});

/** Whether and whom the user can rate for this listing, and what they gave. */
export async function describeDeal(ctx, userId, listingId) {
  const deal = await findDeal(ctx, userId, listingId);
  return deal ? presentDeal(deal) : { canRate: false, person: null };
}

/** Recent deals that the user has yet to rate. */
export async function pendingRatings(ctx, userId) {
  const blockedIds = await idsBlockedBy(ctx, userId);
  const deals = await dealsOf(ctx, userId)
    .where('ratings.id', 'is', null)
    .where('users.status', '=', 'active')
    .where('listings.status', '!=', 'hidden')
    .where('updated_at', '>', ctx.clock.now() - REMINDER_LIFETIME)
    .$if(blockedIds.length > 0, all =>
      all.where('users.id', 'not in', blockedIds),
    )
    .orderBy('updated_at', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return { items: deals.map(presentDeal), nextCursor: null };
}

/** Rates the other party of a deal. Sending the same rating again changes nothing. */
export const rateDeal = (ctx, raterId, listingId, { stars, note = null }) =>
  inTransaction(ctx, async tx => {
    const deal = await findDeal(tx, raterId, listingId);
    if (!deal) {
      await openListing(tx, listingId, raterId);
      throw new Refusal('forbidden', { text: 'people.refusal.noDeal' });
    }
    const rated = await lockPair(tx, raterId, deal.user_id);
    found(rated.status === 'active');
    const given = await findDeal(tx, raterId, listingId);
    if (given.stars === null) {
      await tx.db
        .insertInto('ratings')
        .values({
          listing_id: listingId,
          rater_id: raterId,
          rated_id: rated.id,
          stars,
          note,
          created_at: tx.clock.now(),
        })
        .execute();
      await addRating(tx, rated.id, stars);
      await syncOwnerCards(tx, rated.id);
    } else if (given.stars !== stars || given.note !== note) {
      throw new Refusal('state', { text: 'people.refusal.ratedAlready' });
    }
  });

/** One page of the ratings that a person got, without raters hidden from the viewer. */
export async function ratingsOf(ctx, personId, viewerId, { cursor }) {
  const hiddenIds = await idsHiddenFrom(ctx, viewerId);
  const query = ctx.db
    .selectFrom('ratings')
    .innerJoin('users', 'users.id', 'ratings.rater_id')
    .innerJoin('listings', 'listings.id', 'ratings.listing_id')
    .select(['stars', 'note', 'type', 'owner_id', ...PERSON_COLUMNS])
    .where('rated_id', '=', personId)
    .$if(hiddenIds.length > 0, all =>
      all.where('rater_id', 'not in', hiddenIds),
    );
  const { rows, nextCursor } = await pageNewestFirst(ctx, query, {
    by: ['ratings.created_at', 'ratings.id'],
    cursor,
  });
  const items = rows.map(row => ({
    id: String(row.page_id),
    stars: row.stars,
    note: row.user_status === 'active' ? row.note : null,
    createdAt: isoTime(row.page_time),
    rater: presentPerson(row),
    // The poster of a Wanted listing is the one who buys.
    raterRole:
      (row.owner_id === row.user_id) === (row.type === 'sell')
        ? 'seller'
        : 'buyer',
  }));
  return { items, nextCursor };
}

/** Erases the notes by and about a user. The stars they gave still count. */
export const removeRatingNotesOf = ({ db }, userId) =>
  db
    .updateTable('ratings')
    .set({ note: null })
    .where(is => is('rater_id', '=', userId).or('rated_id', '=', userId))
    .execute();
