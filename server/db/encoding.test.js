import assert from 'node:assert/strict';
import { test } from 'node:test';
import { needsPostgres, POSTGRES } from '../testing/harness.js';
import { refuse } from '../testing/serverProcess.js';
import {
  rowsIn,
  storageFor,
  withDatabase,
  withServer,
} from '../testing/storage.js';

const databaseIn = async (t, encoding) =>
  (await storageFor(t, POSTGRES, encoding)).DATABASE_URL;

test(
  'a LATIN1 database is refused before anything is written',
  needsPostgres,
  async t => {
    const embedded = await storageFor(t);
    await withServer(embedded, Date.now(), server => server.signUp());
    const settings = {
      ...embedded,
      DATABASE_URL: await databaseIn(t, 'LATIN1'),
      PORT: '0',
    };
    await refuse(['move'], settings, /LATIN1.*UTF8/);
    await refuse([], settings, /LATIN1.*UTF8/);
    assert.deepEqual(await withDatabase(settings, rowsIn), {});
  },
);

test(
  'an SQL_ASCII database stores and finds any text',
  needsPostgres,
  async t => {
    const DATABASE_URL = await databaseIn(t, 'SQL_ASCII');
    await withServer({ DATABASE_URL }, Date.now(), async server => {
      const title = 'Кайт Ozone 🪁';
      await (await server.signUp()).publish({ title });
      const found = await server.visitor.getAll('/listings', { q: 'кай' });
      assert.deepEqual(
        found.map(listing => listing.title),
        [title],
      );
    });
  },
);
