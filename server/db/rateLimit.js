import { sql } from 'kysely';
import { Refusal } from '../refusal.js';
import { sign } from '../signing.js';

// Signed, so that the table holds no e-mail or IP address.
const keyOf = (ctx, limit, subject) => sign(ctx, 'rate', limit.name, subject);

/**
 * Counts one use of `limit` ({name, max, window, text?}) by `subject` and refuses
 * past its maximum. The count is in the database, so it holds across processes.
 */
export async function spend(ctx, limit, subject) {
  if (!ctx.config.limitsRates) {
    return;
  }
  const now = ctx.clock.now();
  const endsAt = now + limit.window;
  const lapsed = sql`rate_counts.ends_at <= ${now}`;
  const counted = await ctx.db
    .insertInto('rate_counts')
    .values({ key: keyOf(ctx, limit, subject), uses: 1, ends_at: endsAt })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        uses: sql`case when ${lapsed} then 1 else rate_counts.uses + 1 end`,
        ends_at: sql`case when ${lapsed} then ${endsAt} else rate_counts.ends_at end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (counted.uses > limit.max) {
    throw new Refusal('limit', { text: limit.text, retryAt: counted.ends_at });
  }
}

/** Gives back one use, when what it paid for did not happen. */
export async function refund(ctx, limit, subject) {
  await ctx.db
    .updateTable('rate_counts')
    .set({ uses: sql`uses - 1` })
    .where('key', '=', keyOf(ctx, limit, subject))
    .execute();
}

export async function forgive(ctx, limit, subject) {
  await ctx.db
    .deleteFrom('rate_counts')
    .where('key', '=', keyOf(ctx, limit, subject))
    .execute();
}

export async function dropLapsedCounts({ db, clock }) {
  await db
    .deleteFrom('rate_counts')
    .where('ends_at', '<=', clock.now())
    .execute();
}
