import { PERSON_COLUMNS, presentPerson } from '../accounts/presentUser.js';
import { pageNewestFirst } from '../db/paging.js';

/** One page of the people in `query`, which joins `users`, newest `time` first. */
export async function personPage(ctx, query, { time, cursor }) {
  const { rows, nextCursor } = await pageNewestFirst(
    ctx,
    query.select(PERSON_COLUMNS),
    { by: [time, 'users.id'], cursor },
  );
  return { items: rows.map(presentPerson), nextCursor };
}
