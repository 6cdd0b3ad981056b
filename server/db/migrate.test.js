import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { readConfig } from '../config.js';
import { createServer } from '../createServer.js';
import { createClient, TARIFA } from '../testing/client.js';
import { needsPostgres, POSTGRES } from '../testing/harness.js';
import { refuse, succeed } from '../testing/serverProcess.js';
import { say } from '../testing/socket.js';
import {
  filesIn,
  rowsIn,
  storageFor,
  withDatabase,
  withServer,
} from '../testing/storage.js';
import { isPostgres } from './connect.js';
import { migrate, migrationsOf } from './migrate.js';

// What goes with the rows in migration009.sql.
const WRITTEN_AT = 1799235366146;
const AUTH_SECRET = 'a secret that is only used in tests';
const REFRESH_TOKEN =
  '8de332cd-db76-40b9-98c8-ce17cf1424c6.1.uj0yxK45FcBRPvBF1nu9d7JQBNOZYbdn7wWeH5KMIbc';
const NUMBERED_TABLES = [
  'jobs',
  'listings',
  'ratings',
  'conversations',
  'messages',
  'reports',
  'moderation_log',
];

async function fillAt009(db) {
  await migrate(db, '009-notices');
  const dump = await readFile(
    new URL('../testing/migration009.sql', import.meta.url),
    'utf8',
  );
  for (const statement of dump.trim().split(';\n')) {
    await sql.raw(statement).execute(db);
  }
  for (const table of isPostgres(db) ? NUMBERED_TABLES : []) {
    await sql`select setval(${`${table}_id_seq`}, max(id)) from ${sql.id(table)}`.execute(
      db,
    );
  }
  return rowsIn(db);
}

/** Later migrations may add tables, columns and rows, but every old value must still be there. */
async function assertOpensWhole(settings, oldRows) {
  const running = await createServer({
    config: readConfig(
      { ...settings, AUTH_SECRET, PORT: '0', DEMO: '0' },
      'local',
    ),
    clock: { now: () => WRITTEN_AT },
  });
  try {
    const rows = await rowsIn(running.ctx.db);
    for (const [table, olds] of Object.entries(oldRows)) {
      const isKept = old =>
        rows[table].some(row =>
          Object.keys(old).every(column => row[column] === old[column]),
        );
      assert.deepEqual(
        olds.filter(old => !isKept(old)),
        [],
        table,
      );
    }

    const server = { url: await running.listen() };
    const rider = createClient(server, { refreshToken: REFRESH_TOKEN });
    assert.equal((await rider.get('/me')).displayName, 'Test Rider');
    const near = { lat: TARIFA.lat, lng: TARIFA.lng };
    const list = async (path, field, query) =>
      (await rider.getAll(path, query)).map(item => item[field]);
    assert.deepEqual(
      await list('/listings', 'title', { ...near, q: 'evo 9m' }),
      ['Duotone Evo 9 m²'],
    );
    assert.deepEqual(
      await list('/users', 'displayName', { ...near, q: 'ecole' }),
      ['École Levante'],
    );
    await say(server, rider, '1', 'Thanks');
    assert.deepEqual(await list('/conversations/1/messages', 'text'), [
      'Thanks',
      'Yes',
      'Still there? 🪁',
    ]);
    const { id } = await rider.publish({ title: 'Core XR' });
    assert.deepEqual(await list('/listings', 'id', { ...near, q: 'core' }), [
      id,
    ]);
  } finally {
    await running.close();
  }
}

test('a database of the first release opens whole', async t => {
  const settings = await storageFor(t, POSTGRES);
  await assertOpensWhole(settings, await withDatabase(settings, fillAt009));
});

test(
  'it also moves to PostgreSQL without being migrated itself',
  needsPostgres,
  async t => {
    const moved = await storageFor(t, POSTGRES);
    const embedded = { DATA_DIR: moved.DATA_DIR };
    const rows = await withDatabase(embedded, fillAt009);
    await succeed(['move'], moved);
    assert.equal(
      (await withDatabase(embedded, migrationsOf)).at(-1),
      '009-notices',
    );
    await assertOpensWhole(moved, rows);
  },
);

test('a photo is let go if only deleted listings and dismissed reports held it', async t => {
  for (const [status, state, isHeld] of [
    ['deleted', 'dismissed', false],
    ['deleted', 'open', true],
    ['sold', 'dismissed', true],
  ]) {
    await withDatabase(await storageFor(t, POSTGRES), async db => {
      await fillAt009(db);
      await db.updateTable('listings').set({ status }).execute();
      await db.updateTable('reports').set({ state }).execute();
      await migrate(db);
      const { uploads, upload_holders: holders } = await rowsIn(db);
      assert.deepEqual(
        [uploads[0].loose_since === null, holders.length > 0],
        [isHeld, isHeld],
      );
    });
  }
});

test('a database of a newer release is refused and left untouched', async t => {
  const settings = await storageFor(t, POSTGRES);
  await withServer(settings, Date.now(), async server => {
    await (await server.signUp()).publish();
    await server.ctx.db
      .insertInto('kysely_migration')
      .values({ name: '999-future', timestamp: '2999-01-01T00:00:00.000Z' })
      .execute();
  });
  const look = async () => ({
    files: await filesIn(settings.DATA_DIR),
    rows: await withDatabase(settings, rowsIn),
    migrations: await withDatabase(settings, migrationsOf),
  });
  const before = await look();
  await refuse([], { ...settings, PORT: '0' }, /newer release/);
  if (!POSTGRES) {
    await refuse(
      ['backup', join(settings.DATA_DIR, 'copy')],
      settings,
      /newer release/,
    );
  }
  assert.deepEqual(await look(), before);
});
