import { asExpression, joined } from '../db/statement.js';
import { circle, inCellsOf } from './area.js';
import { filterConditions, isUnexpired } from './conditions.js';

/**
 * Starts a Kysely query on `search_listings as s` for the active listings in a
 * circle. `filters` may hold any filter but `q`. Blocks are left to the caller.
 */
export function activeWithin(ctx, centre, km, filters = {}) {
  const area = circle(centre, km);
  const conditions = [
    inCellsOf(area),
    ...area.conditions,
    ...filterConditions(ctx, filters).map(({ condition }) => condition),
    isUnexpired(ctx),
  ];
  return ctx.db
    .selectFrom('search_listings as s')
    .where(asExpression(ctx, joined(conditions, ' and ')));
}
