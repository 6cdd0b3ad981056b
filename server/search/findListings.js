import { DAY, HOUR, PAGE_SIZE } from '../../rules/limits.js';
import { piece, runStatement, trusted } from '../db/statement.js';
import { areaOf, circle, closenessTo } from './area.js';
import { withCards } from './cardPage.js';
import { positionOf } from './cursors.js';
import { kmAt, vectorOf } from './grid.js';
import { fromWhere, select } from './selection.js';
import { readSpans } from './spans.js';

const FIRST_KM = 2;

/** The first `limit` rows by `key`, with their cards, after a position. */
function firstRows(ctx, { key, isUpward, after, limit }, source) {
  const [direction, beyond] = isUpward ? ['asc', '>'] : ['desc', '<'];
  const later = after
    ? piece`and (${key}, s.id) ${trusted(beyond)} (${after.key}, ${after.id})`
    : trusted('');
  return runStatement(
    ctx,
    withCards(
      piece`select ${key} as key, s.id ${source} ${later}`,
      trusted(`1 ${direction}, 2 ${direction}`),
      limit,
    ),
  );
}

// Text that is common is cheaper to check on the listings than to look up.
const leadIfRare = selection =>
  selection.lead?.isCommon ? { ...selection, lead: undefined } : selection;

// A second query costs as much as some hundred rows, so the first span is generous.
const firstSpanFor = ({ km }) => Math.max(HOUR, (150 * DAY) / km);

/** Reads ever longer spans of time, each before the last, until they fill a page. */
async function byNewest(ctx, selection, area, page) {
  const order = { ...page, key: trusted('s.published_at') };
  const spans = { before: page.after?.key, firstSpan: firstSpanFor(area) };
  const rows = [];
  await readSpans(ctx, selection, spans, async recent => {
    const rest = { ...order, limit: page.limit - rows.length };
    rows.push(...(await firstRows(ctx, rest, fromWhere(recent, area))));
    return rows.length < page.limit ? (2 * page.limit) / (rows.length + 1) : 0;
  });
  return rows;
}

const byPrice = (ctx, selection, area, page) =>
  firstRows(
    ctx,
    { ...page, key: trusted('s.price'), isUpward: true },
    fromWhere(selection, area),
  );

/** Reads ever wider circles until one holds a page. */
export async function byDistance(ctx, selection, area, page, centre) {
  const order = { ...page, key: closenessTo(vectorOf(centre)) };
  const nearby = leadIfRare(selection);
  const start = page.after ? kmAt(page.after.key) : 0;
  for (let more = FIRST_KM; !nearby.lead && start + more < area.km; more *= 4) {
    const inner = circle(centre, start + more);
    const source = fromWhere(nearby, inner, ...area.conditions);
    const rows = await firstRows(ctx, order, source);
    if (rows.length === page.limit || inner.km === Infinity) {
      return rows;
    }
  }
  return firstRows(ctx, order, fromWhere(selection, area));
}

const FINDERS = { newest: byNewest, price: byPrice, distance: byDistance };

/** The rows of one page and the first of the next, for a query as `listQuery` gives it. */
export async function findListings(ctx, query, viewerId) {
  const { sort, cursor } = query;
  const after = cursor ? positionOf(ctx, sort, cursor) : undefined;
  const area = areaOf(query);
  const selection = await select(ctx, query, viewerId, area);
  const page = { after, limit: PAGE_SIZE + 1 };
  return selection.isEmpty
    ? []
    : FINDERS[sort](ctx, selection, area, page, query);
}
