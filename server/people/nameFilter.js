import { sql } from 'kysely';
import { foldedWords } from '../../rules/text.js';

const BATCH_SIZE = 500;
/** Up to this many namesakes are looked up one by one; more are found by place. */
const FEW = 1000;

/** Folds the names of those added or renamed since the last search. */
async function foldNewNames({ db }) {
  for (;;) {
    const users = await db
      .selectFrom('folded_names')
      .select(['user_id as id', 'unfolded as typed'])
      .where('unfolded', 'is not', null)
      .limit(BATCH_SIZE)
      .execute();
    if (users.length === 0) {
      return;
    }
    const rows = users.map(
      ({ id, typed }) =>
        sql`(cast(${id} as bigint), ${typed}, ${foldedWords(typed).join(' ')})`,
    );
    // Someone renamed meanwhile is left for the next round.
    await sql`with fresh (id, typed, folded) as (values ${sql.join(rows)})
      update folded_names set name = folded, unfolded = null
      from fresh where user_id = fresh.id and unfolded = typed`.execute(db);
  }
}

/**
 * A name search that ignores case, accents and punctuation. `narrow(query, idColumn)`
 * keeps the people who match; `fewIds` lists them, if they are few.
 */
export async function nameFilter(ctx, q = '') {
  const words = [...new Set(foldedWords(q))];
  if (words.length === 0) {
    return { narrow: query => query };
  }
  await foldNewNames(ctx);
  const matching = ctx.db
    .selectFrom('folded_names')
    .select('user_id')
    .where(is => is.and(words.map(word => is('name', 'like', `%${word}%`))));
  const rows = await matching.limit(FEW + 1).execute();
  if (rows.length > FEW) {
    return {
      narrow: (query, idColumn) =>
        query.where(is =>
          is.exists(matching.whereRef('user_id', '=', idColumn)),
        ),
    };
  }
  const fewIds = rows.map(row => row.user_id);
  return {
    fewIds,
    narrow: (query, idColumn) => query.where(idColumn, 'in', fewIds),
  };
}
