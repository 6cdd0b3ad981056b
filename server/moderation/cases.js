import { isDeepStrictEqual } from 'node:util';
import { PAGE_SIZE } from '../../rules/limits.js';
import { formatPrice } from '../../rules/money/formatPrice.js';
import { messagePhotoUrl } from '../chat/messages.js';
import { cutPage, readCursor } from '../db/paging.js';
import { isoTime } from '../db/values.js';
import { photoUrl } from '../media/uploads.js';
import { copyOfListing } from './targets.js';

const REPORTS_SHOWN = 50;

// A case is a target with its reports. Each view pages upward by `position`.
const VIEWS = {
  open: db =>
    db
      .selectFrom('reports')
      .select(({ fn }) => [
        'target_type',
        'target_id',
        'author_id',
        fn.min('id').as('position'),
      ])
      .where('state', '=', 'open')
      .groupBy(['target_type', 'target_id', 'author_id']),
  hidden: db =>
    db
      .selectFrom('listings')
      .select(({ val }) => [
        val('listing').as('target_type'),
        'id as target_id',
        'owner_id as author_id',
        'id as position',
      ])
      .where('status', '=', 'hidden'),
  suspended: db =>
    db
      .selectFrom('users')
      .select(({ val }) => [
        val('user').as('target_type'),
        'id as target_id',
        'id as author_id',
        'id as position',
      ])
      .where('status', '=', 'suspended'),
};

export const CASE_VIEWS = Object.keys(VIEWS);

const presentCopy = (copy, photoUrls, t) => ({
  title: copy.title,
  text: copy.text,
  details: [
    copy.price && formatPrice(copy.price, copy.currency, t.lng),
    copy.category && t(`gear.category.${copy.category}`),
    ...copy.details,
  ].filter(Boolean),
  photoUrls,
});

function reportedCopy(report, t) {
  const copy = JSON.parse(report.copy);
  // A dismissed report keeps no photo alive.
  const photoKeys = report.state === 'dismissed' ? [] : copy.photoKeys;
  const photoUrls = photoKeys.map(key =>
    report.target_type === 'message'
      ? messagePhotoUrl(report.target_id)
      : photoUrl(key),
  );
  return presentCopy(copy, photoUrls, t);
}

/** A listing as it stands, or null if it is deleted or its latest report saw it so. */
async function editedCopy(db, listingId, latestReport, t) {
  const listing = await db
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', listingId)
    .where('status', '!=', 'deleted')
    .executeTakeFirst();
  if (!listing) {
    return null;
  }
  const copy = copyOfListing(listing);
  const reported = latestReport ? JSON.parse(latestReport.copy) : {};
  return isDeepStrictEqual(reported, { ...reported, ...copy })
    ? null
    : presentCopy(
        copy,
        copy.photoKeys.map(key => photoUrl(key)),
        t,
      );
}

// A user may have been suspended over any of their listings or messages.
const reportsOfCase = (view, row) =>
  view === 'suspended'
    ? { author_id: row.author_id, state: 'actioned' }
    : { target_type: row.target_type, target_id: row.target_id };

async function presentCase({ db }, view, row, t) {
  const reports = await db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.reporter_id')
    .selectAll('reports')
    .select('users.display_name')
    .where(is => is.and(reportsOfCase(view, row)))
    .orderBy('reports.id', 'desc')
    .limit(REPORTS_SHOWN)
    .execute();
  return {
    targetType: row.target_type,
    targetId: String(row.target_id),
    listing: row.status && {
      title: row.title,
      status: row.status,
      edited: await editedCopy(db, row.target_id, reports[0], t),
    },
    author: {
      id: String(row.author_id),
      displayName: row.display_name,
      status: row.author_status,
    },
    reports: reports.map(report => ({
      id: String(report.id),
      reporterId: String(report.reporter_id),
      reporterName: report.display_name,
      reason: report.reason,
      note: report.note,
      state: report.state,
      createdAt: isoTime(report.created_at),
      copy: reportedCopy(report, t),
    })),
  };
}

/** A page of cases; open ones come in the order that they were first reported. */
export async function listCases(ctx, { view, cursor }, t) {
  const scope = `cases ${view}`;
  const all = await ctx.db
    .selectFrom(VIEWS[view](ctx.db).as('cases'))
    .innerJoin('users', 'users.id', 'cases.author_id')
    .leftJoin('listings', join =>
      join
        .onRef('listings.id', '=', 'cases.target_id')
        .on('cases.target_type', '=', 'listing'),
    )
    .selectAll('cases')
    .select([
      'users.display_name',
      'users.status as author_status',
      'listings.title',
      'listings.status',
    ])
    .where('cases.position', '>', cursor ? readCursor(ctx, scope, cursor) : 0)
    .orderBy('cases.position')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { rows, nextCursor } = cutPage(ctx, scope, all, row => row.position);
  return {
    items: await Promise.all(rows.map(row => presentCase(ctx, view, row, t))),
    nextCursor,
  };
}
