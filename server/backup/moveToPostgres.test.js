import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import {
  answersOf,
  assertTakesWrites,
  fillMarket,
} from '../testing/fullMarket.js';
import { needsPostgres, POSTGRES } from '../testing/harness.js';
import { refuse, succeed } from '../testing/serverProcess.js';
import {
  filesIn,
  rowsIn,
  storageFor,
  withDatabase,
  withServer,
} from '../testing/storage.js';

async function placesFor(t) {
  const embedded = await storageFor(t);
  const { DATABASE_URL } = await storageFor(t, POSTGRES);
  return { embedded, moved: { ...embedded, DATABASE_URL } };
}

const fill = settings =>
  withServer(settings, Date.now(), async server => {
    const market = await fillMarket(server);
    return { market, answers: await answersOf(server, market) };
  });

test(
  'PostgreSQL gets the same rows and gives the same answers; the source keeps its bytes',
  needsPostgres,
  async t => {
    const { embedded, moved } = await placesFor(t);
    const { market, answers } = await fill(embedded);
    const { seq: lastJobId } = await withDatabase(embedded, async db => {
      // More rows than one batch holds, and a last id that no row has any longer.
      await sql`with recursive n (i) as (select 1 union all select i + 1 from n where i < 2500)
      insert into jobs (kind, payload, run_at) select 'unknown', i, 0 from n`.execute(
        db,
      );
      await db.deleteFrom('jobs').where('payload', '=', '2500').execute();
      return db
        .selectFrom('sqlite_sequence')
        .select('seq')
        .where('name', '=', 'jobs')
        .executeTakeFirst();
    });
    const rows = await withDatabase(embedded, rowsIn);
    const files = await filesIn(embedded.DATA_DIR);

    await succeed(['move'], moved);
    assert.deepEqual(await filesIn(embedded.DATA_DIR), files);
    assert.deepEqual(await withDatabase(moved, rowsIn), rows);
    const next = await withDatabase(moved, db =>
      sql`select nextval('jobs_id_seq') as id`.execute(db),
    );
    assert.equal(next.rows[0].id, lastJobId + 1);
    await withServer(moved, market.time, async server => {
      assert.deepEqual(await answersOf(server, market), answers);
      await assertTakesWrites(server, market);
    });

    const filled = await withDatabase(moved, rowsIn);
    await refuse(['move'], moved, /is not empty/);
    assert.deepEqual(await withDatabase(moved, rowsIn), filled);
  },
);

test(
  'nothing is moved while the server runs, and it keeps working',
  needsPostgres,
  async t => {
    const { embedded, moved } = await placesFor(t);
    await withServer(embedded, Date.now(), async server => {
      await refuse(['move'], moved, /Stop the server first/);
      assert.equal((await (await server.signUp()).publish()).status, 'active');
    });
    assert.deepEqual(await withDatabase(moved, rowsIn), {});
  },
);

test(
  'a move that fails half way leaves no row, and can be run again',
  needsPostgres,
  async t => {
    const { embedded, moved } = await placesFor(t);
    await fill(embedded);
    const setStars = stars =>
      withDatabase(embedded, db =>
        db.updateTable('ratings').set({ stars }).execute(),
      );
    await setStars('five');
    await refuse(['move'], moved, /"ratings" could not be copied/);
    assert.deepEqual(
      Object.values(await withDatabase(moved, rowsIn)).flat(),
      [],
    );

    await setStars(5);
    await succeed(['move'], moved);
    assert.deepEqual(
      await withDatabase(moved, rowsIn),
      await withDatabase(embedded, rowsIn),
    );
  },
);

test('a move names the setting that it lacks', async t => {
  await refuse(['move'], await storageFor(t), /Set DATABASE_URL/);
});
