import { isPostgres } from '../db/connect.js';
import { readFact, settleFact, writeFact } from '../db/facts.js';
import { inList, piece, runStatement, trusted } from '../db/statement.js';
import { inTransaction } from '../db/transaction.js';
import { cardOf, cardText } from './card.js';
import { fingerprintOf } from './fingerprint.js';
import { searchRowOf, wordsIn } from './searchRow.js';

const BATCH_SIZE = 500;
const BUILT_FROM = 'searchBuiltFrom';

function* batchesOf(items, size) {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
  }
}

async function add(tx, ids) {
  const rowsOfIds = await runStatement(
    tx,
    piece`select listings.*, users.kind, users.status as owner_status
      from listings join users on users.id = listings.owner_id
      where listings.id ${inList(ids)}`,
  );
  const listings = rowsOfIds.filter(
    row => row.status === 'active' && row.owner_status === 'active',
  );
  if (listings.length === 0) {
    return;
  }
  const rows = listings.map(listing => searchRowOf(listing, tx.rates));
  await tx.db.insertInto('search_listings').values(rows).execute();
  const cards = listings.map(listing => ({
    id: listing.id,
    card: cardText(cardOf(listing)),
  }));
  await tx.db.insertInto('search_cards').values(cards).execute();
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
  await runStatement(
    tx,
    piece`delete from search_cards where id ${inList(ids)}`,
  );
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
    await add(tx, batch);
    await addWords(tx, piece`s.id ${inList(batch)}`);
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

export async function rebuildSearch(tx) {
  for (const table of ['search_words', 'search_cards', 'search_listings']) {
    await tx.db.deleteFrom(table).execute();
  }
  const { last } = await tx.db
    .selectFrom('listings')
    .select(row => row.fn.max('id').as('last'))
    .executeTakeFirst();
  for (let after = 0; after < last; after += BATCH_SIZE) {
    const ids = Array.from({ length: BATCH_SIZE }, (_, at) => after + at + 1);
    await add(tx, ids);
  }
  await addWords(tx, trusted('1 = 1'));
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
