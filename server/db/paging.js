import { sql } from 'kysely';
import { PAGE_SIZE } from '../../rules/limits.js';
import { invalid } from '../refusal.js';
import { isSigned, sign } from '../signing.js';

/** An opaque cursor that holds `values` and is good only for the list named by `scope`. */
export function writeCursor(ctx, scope, values) {
  const body = Buffer.from(JSON.stringify(values)).toString('base64url');
  return `${body}.${sign(ctx, 'cursor', scope, body)}`;
}

export function readCursor(ctx, scope, cursor) {
  const [body, signature, extra] = cursor.split('.');
  if (extra !== undefined || !isSigned(ctx, signature, 'cursor', scope, body)) {
    throw invalid('cursor', 'problem.cursor');
  }
  return JSON.parse(Buffer.from(body, 'base64url'));
}

/** Turns up to PAGE_SIZE + 1 ordered rows into `{rows, nextCursor}`. */
export function cutPage(ctx, scope, rows, positionOf) {
  const page = rows.slice(0, PAGE_SIZE);
  const nextCursor =
    rows.length > PAGE_SIZE
      ? writeCursor(ctx, scope, positionOf(page.at(-1)))
      : null;
  return { rows: page, nextCursor };
}

/** One keyset page of `query`, downward by the two columns in `by`: a time and a unique id. */
export async function pageNewestFirst(ctx, query, { by, cursor }) {
  const [time, id] = by;
  const scope = by.join();
  let page = query
    .select([`${time} as page_time`, `${id} as page_id`])
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    const after = readCursor(ctx, scope, cursor);
    page = page.where(
      sql`(${sql.ref(time)}, ${sql.ref(id)}) < (${sql.join(after)})`,
    );
  }
  return cutPage(ctx, scope, await page.execute(), row => [
    row.page_time,
    row.page_id,
  ]);
}
