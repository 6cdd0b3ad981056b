import { isPostgres } from '../db/connect.js';
import { readFact, settleFact, writeFact } from '../db/facts.js';
import { inList, piece, runStatement } from '../db/statement.js';
import { inTransaction } from '../db/transaction.js';
import { fingerprintOf } from './fingerprint.js';
import { searchRowOf, wordsIn } from './searchRow.js';

const BATCH_SIZE = 500;
const WORDS_PER_INSERT = 5000;
const BUILT_FROM = 'searchBuiltFrom';

const selectSearchable = ({ db }) =>
  db
    .selectFrom('listings')
    .innerJoin('users', 'users.id', 'listings.owner_id')
    .selectAll('listings')
    .select('users.kind')
    .where('listings.status', '=', 'active')
    .where('users.status', '=', 'active');

function* batchesOf(items, size) {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
  }
}

async function add(tx, listings) {
  if (listings.length === 0) {
    return;
  }
  const rows = listings.map(listing => searchRowOf(listing, tx.rates));
  await tx.db.insertInto('search_listings').values(rows).execute();
  const words = rows.flatMap(row => {
    const { id, region, published_at } = row;
    return wordsIn(row).map(word => ({ word, region, published_at, id }));
  });
  for (const batch of batchesOf(words, WORDS_PER_INSERT)) {
    await tx.db.insertInto('search_words').values(batch).execute();
  }
}

async function remove(tx, ids) {
  const rows = await runStatement(
    tx,
    piece`delete from search_listings where id ${inList(ids)}
      returning id, region, published_at, words`,
  );
  for (const row of rows) {
    await runStatement(
      tx,
      piece`delete from search_words where word ${inList(wordsIn(row))}
        and region = ${row.region} and published_at = ${row.published_at} and id = ${row.id}`,
    );
  }
}

/** Brings the search tables in step with these listings, in the transaction that changed them. */
export async function syncListings(tx, ids) {
  for (const batch of batchesOf(ids, BATCH_SIZE)) {
    await remove(tx, batch);
    await add(
      tx,
      await selectSearchable(tx).where('listings.id', 'in', batch).execute(),
    );
  }
}

/** Does so for all of a user's listings, after their kind or status changed. */
export async function syncOwner(tx, userId) {
  const listings = await tx.db
    .selectFrom('listings')
    .select('id')
    .where('owner_id', '=', userId)
    .where('status', 'in', ['active', 'hidden'])
    // A moderator or the expiry sweep may be changing one of them just now.
    .$if(isPostgres(tx.db), query => query.orderBy('id').forUpdate())
    .execute();
  await syncListings(
    tx,
    listings.map(listing => listing.id),
  );
}

async function rebuild(tx) {
  await tx.db.deleteFrom('search_words').execute();
  await tx.db.deleteFrom('search_listings').execute();
  const { last } = await tx.db
    .selectFrom('listings')
    .select(row => row.fn.max('id').as('last'))
    .executeTakeFirst();
  for (let after = 0; after < last; after += BATCH_SIZE) {
    const listings = await selectSearchable(tx)
      .where('listings.id', '>', after)
      .where('listings.id', '<=', after + BATCH_SIZE)
      .execute();
    await add(tx, listings);
  }
}

/** At start: rebuilds the search tables if the rates, the catalogue or the word reader changed. */
export async function prepareSearch(ctx) {
  const fingerprint = await fingerprintOf(ctx.rates);
  if ((await settleFact(ctx, BUILT_FROM, '')) === fingerprint) {
    return;
  }
  await inTransaction(ctx, async tx => {
    // Of several processes that start together, the first to write this rebuilds; the rest wait.
    await writeFact(tx, 'searchCheckedAt', String(tx.clock.now()));
    if ((await readFact(tx, BUILT_FROM)) !== fingerprint) {
      tx.log.info('rebuilding the search index');
      await rebuild(tx);
      await writeFact(tx, BUILT_FROM, fingerprint);
    }
  });
}
