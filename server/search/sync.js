import { PERSON_COLUMNS } from '../accounts/presentUser.js';
import { batchesOf } from '../db/batches.js';
import { isPostgres } from '../db/connect.js';
import { readFact, settleFact, writeFact } from '../db/facts.js';
import {
  ALWAYS,
  inList,
  piece,
  runStatement,
  trusted,
} from '../db/statement.js';
import { inTransaction } from '../db/transaction.js';
import { cardOf, cardText } from './card.js';
import { fingerprintOf } from './fingerprint.js';
import { searchRowOf, wordsIn } from './searchRow.js';
import { shiftTotals } from './totals.js';

const BATCH_SIZE = 500;
const BUILT_FROM = 'searchBuiltFrom';

/** The rows of those of some listings that search shows. */
async function shownOf(tx, ids) {
  const rows = await runStatement(
    tx,
    piece`select listings.*, ${trusted(PERSON_COLUMNS)}
      from listings join users on users.id = listings.owner_id
      where listings.id ${inList(ids)}`,
  );
  return rows.filter(
    row => row.status === 'active' && row.user_status === 'active',
  );
}

async function insert({ db }, table, rows) {
  if (rows.length > 0) {
    await db.insertInto(table).values(rows).execute();
  }
}

const addCards = (tx, listings) =>
  insert(
    tx,
    'search_cards',
    listings.map(listing => ({
      id: listing.id,
      lat: listing.lat,
      lng: listing.lng,
      card: cardText(cardOf(listing)),
    })),
  );

const removeCards = (tx, ids) =>
  runStatement(tx, piece`delete from search_cards where id ${inList(ids)}`);

async function add(tx, ids) {
  const listings = await shownOf(tx, ids);
  const rows = listings.map(listing => searchRowOf(listing, tx.rates));
  await insert(tx, 'search_listings', rows);
  await addCards(tx, listings);
}

/** Files the words of some search rows, in the index's own order, which is much the quickest. */
function addWords(tx, condition) {
  const words = isPostgres(tx.db)
    ? `unnest(string_to_array(trim(s.words) collate "C", ' ')) each_word (value)`
    : `json_each('["' || replace(trim(s.words), ' ', '","') || '"]') each_word`;
  return runStatement(
    tx,
    piece`insert into search_words (word, region, published_at, id)
      select each_word.value, s.region, s.published_at, s.id
      from search_listings s cross join ${trusted(words)}
      where ${condition} order by 1, 2, 3, 4`,
  );
}

async function remove(tx, ids) {
  await removeCards(tx, ids);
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
    const inBatch = piece`s.id ${inList(batch)}`;
    await shiftTotals(tx, '-', inBatch);
    await remove(tx, batch);
    await add(tx, batch);
    await addWords(tx, inBatch);
    await shiftTotals(tx, '+', inBatch);
  }
}

/** The same for a change to locked listings that shows on their cards, but that no filter reads. */
export async function syncCards(tx, ids) {
  for (const batch of batchesOf(ids, BATCH_SIZE)) {
    await removeCards(tx, batch);
    await addCards(tx, await shownOf(tx, batch));
  }
}

async function lockListingsOf(tx, userId) {
  const listings = await tx.db
    .selectFrom('listings')
    .select('id')
    .where('owner_id', '=', userId)
    .where('status', 'in', ['active', 'hidden'])
    // A moderator, a save or the expiry sweep may be changing one of them just now.
    .$if(isPostgres(tx.db), query => query.orderBy('id').forNoKeyUpdate())
    .execute();
  return listings.map(listing => listing.id);
}

/** After a user's kind or status changed. */
export const syncOwner = async (tx, userId) =>
  syncListings(tx, await lockListingsOf(tx, userId));

/** After their name, picture or rating changed. */
export const syncOwnerCards = async (tx, userId) =>
  syncCards(tx, await lockListingsOf(tx, userId));

export async function rebuildSearch(tx) {
  if (isPostgres(tx.db)) {
    // Other processes go on reading; their writes and folds wait.
    await runStatement(
      tx,
      piece`lock table listings, search_totals in exclusive mode`,
    );
  }
  for (const table of ['totals', 'words', 'cards', 'listings']) {
    await tx.db.deleteFrom(`search_${table}`).execute();
  }
  const { last } = await tx.db
    .selectFrom('listings')
    .select(row => row.fn.max('id').as('last'))
    .executeTakeFirst();
  for (let after = 0; after < last; after += BATCH_SIZE) {
    const ids = Array.from({ length: BATCH_SIZE }, (_, at) => after + at + 1);
    await add(tx, ids);
  }
  await addWords(tx, ALWAYS);
  await shiftTotals(tx, '+', ALWAYS);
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
      await rebuildSearch(tx);
      await writeFact(tx, BUILT_FROM, fingerprint);
    }
  });
}
