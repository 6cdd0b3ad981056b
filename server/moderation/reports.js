import { HOUR } from '../../rules/limits.js';
import { REPORTS_THAT_HIDE } from '../../rules/schemas/report.js';
import { spend } from '../db/rateLimit.js';
import { inTransaction } from '../db/transaction.js';
import { countRows } from '../db/values.js';
import { hideListing } from '../listings/hiding.js';
import { holdUploads } from '../media/uploads.js';
import { found, Refusal } from '../refusal.js';
import { logAction } from './log.js';
import { copyAsSeenBy, lockTarget } from './targets.js';

const REPORT_LIMIT = { name: 'reports', max: 30, window: HOUR };

const holderOf = reportId => `report:${reportId}`;

const isAbout =
  ({ type, id }) =>
  is =>
    is.and({ target_type: type, target_id: id });

const reportsOn = ({ db }, target) =>
  db.selectFrom('reports').where(isAbout(target));

async function hideIfOftenReported(tx, target) {
  // Otherwise one person could report, delete the account and sign up again.
  const open = await countRows(
    reportsOn(tx, target)
      .innerJoin('users', 'users.id', 'reports.reporter_id')
      .where('state', '=', 'open')
      .where('users.status', '=', 'active'),
  );
  if (open >= REPORTS_THAT_HIDE && (await hideListing(tx, target.listing))) {
    await logAction(tx, target, { moderatorId: null, action: 'hide' });
  }
}

/** Files a report on `{type, id}`. A user's second report on the same thing changes nothing. */
export async function fileReport(ctx, reporterId, named, { reason, note }) {
  await spend(ctx, REPORT_LIMIT, reporterId);
  await inTransaction(ctx, async tx => {
    const target = await lockTarget(tx, named, reporterId);
    const own = reportsOn(tx, target).where('reporter_id', '=', reporterId);
    if ((await countRows(own)) > 0) {
      return;
    }
    const copy = await copyAsSeenBy(tx, target, reporterId);
    if (target.authorId === reporterId) {
      throw new Refusal('forbidden', { text: 'report.ownThing' });
    }
    const { id } = await tx.db
      .insertInto('reports')
      .values({
        reporter_id: reporterId,
        target_type: target.type,
        target_id: target.id,
        author_id: target.authorId,
        reason,
        note,
        copy: JSON.stringify(copy),
        created_at: tx.clock.now(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await holdUploads(tx, holderOf(id), copy.photoKeys);
    if (target.listing) {
      await hideIfOftenReported(tx, target);
    }
  });
}

/** Moves a target's reports out of the states in `from`, and answers whether there were any. */
export async function settleReports(tx, target, state, from = ['open']) {
  const settled = await tx.db
    .updateTable('reports')
    .set({ state })
    .where(isAbout(target))
    .where('state', 'in', from)
    .returning('id')
    .execute();
  if (state === 'dismissed') {
    for (const { id } of settled) {
      await holdUploads(tx, holderOf(id), []);
    }
  }
  return settled.length > 0;
}

/** What the owner of a hidden listing is told: the reasons, and never who gave them. */
export async function explainHiding(ctx, listing, viewerId) {
  found(listing.owner_id === viewerId && listing.status === 'hidden');
  const reports = await reportsOn(ctx, { type: 'listing', id: listing.id })
    .select(['reason', 'state'])
    .where('state', '!=', 'dismissed')
    .execute();
  return {
    reasons: [...new Set(reports.map(report => report.reason))].sort(),
    reviewed: reports.every(report => report.state !== 'open'),
  };
}

/** Drops the reports about a user, with their copies, and the notes that the user wrote. */
export async function eraseReportsOf({ db }, userId) {
  await db.deleteFrom('reports').where('author_id', '=', userId).execute();
  await db
    .updateTable('reports')
    .set({ note: null })
    .where('reporter_id', '=', userId)
    .execute();
}
