import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { inTransaction } from './db/transaction.js';
import { changeListing } from './listings/change.js';
import { rebuildSearch } from './search/sync.js';
import { startServer } from './testing/harness.js';
import { raceFor, untilWaiting } from './testing/locks.js';

// SQLite runs one transaction at a time.
const ON_POSTGRES = {
  skip: !process.env.TEST_DATABASE_URL && 'needs TEST_DATABASE_URL',
};

async function start(t) {
  const server = await startServer();
  const database = new pg.Client(server.env.DATABASE_URL);
  await database.connect();
  t.after(() => database.end().then(server.close));
  return { server, database };
}

test(
  'two riders who saved each other’s gear can leave at once',
  ON_POSTGRES,
  async t => {
    const { server, database } = await start(t);
    const [ana, ben] = [await server.signUp(), await server.signUp()];
    await ana.put(`/saves/${(await ben.publish()).id}`);
    await ben.put(`/saves/${(await ana.publish()).id}`);

    const answers = await raceFor(database, 'search_cards', () =>
      Promise.all([ana, ben].map(rider => rider.call('DELETE', '/me'))),
    );
    assert.deepEqual(
      answers.map(answer => answer.status),
      [204, 204],
    );
    assert.equal((await server.visitor.get('/listings/facets')).total, 0);
  },
);

test(
  'search can be rebuilt while another process edits a listing',
  ON_POSTGRES,
  async t => {
    const { server, database } = await start(t);
    const ana = await server.signUp();
    const { id } = await ana.publish();

    let rebuilding;
    await inTransaction(server.ctx, async tx => {
      await changeListing(tx, Number(ana.id), Number(id), { category: 'wing' });
      rebuilding = inTransaction(server.ctx, rebuildSearch);
      await untilWaiting(database, 1);
    });
    await rebuilding;
    const facets = await server.visitor.get('/listings/facets', {
      only: 'category',
    });
    assert.deepEqual(facets, { total: 1, category: { wing: 1 } });
  },
);
