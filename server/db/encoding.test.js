import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { refuse } from '../testing/serverProcess.js';
import {
  rowsIn,
  storageFor,
  withDatabase,
  withServer,
} from '../testing/storage.js';

const POSTGRES = process.env.TEST_DATABASE_URL;
const needsPostgres = { skip: !POSTGRES && 'needs PostgreSQL' };

async function databaseIn(t, encoding) {
  const name = `test_${randomUUID()}`;
  const administer = statement =>
    withDatabase({ DATABASE_URL: POSTGRES }, db => statement.execute(db));
  await administer(
    sql`create database ${sql.id(name)} template template0 locale 'C' encoding ${sql.lit(encoding)}`,
  );
  t.after(() => administer(sql`drop database ${sql.id(name)} with (force)`));
  return new URL(name, POSTGRES).href;
}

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
