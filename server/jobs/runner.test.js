import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../rules/limits.js';
import { inTransaction } from '../db/transaction.js';
import { startServer } from '../testing/harness.js';
import { enqueue } from './queue.js';
import { createJobRunner } from './runner.js';

test('jobs run once across runners, again after a failure, and never after a rollback', async t => {
  const { ctx, clock, close } = await startServer({ LOG_LEVEL: 'silent' });
  t.after(close);
  const done = [];
  let broken = true;
  const handlers = {
    note: {
      async run(_, { name }) {
        assert.ok(name !== 'flaky' || !broken);
        done.push(name);
      },
    },
  };
  const runAll = () =>
    Promise.all([1, 2, 3].map(() => createJobRunner(ctx, handlers).runDue()));

  await enqueue(ctx, 'note', { name: 'flaky' });
  await enqueue(ctx, 'note', { name: 'unique' }, { uniqueKey: 'same' });
  await enqueue(ctx, 'note', { name: 'twin' }, { uniqueKey: 'same' });
  await enqueue(ctx, 'note', { name: 'later' }, { delay: MINUTE });
  await assert.rejects(
    inTransaction(ctx, async tx => {
      await enqueue(tx, 'note', { name: 'rolled back' });
      throw new Error('no');
    }),
  );
  await runAll();
  assert.deepEqual(done, ['unique']);

  broken = false;
  clock.advance(MINUTE);
  await runAll();
  assert.deepEqual(done.sort(), ['flaky', 'later', 'unique']);
});

test('a job is not run again because the database failed as it ended', async t => {
  const { ctx, clock, close } = await startServer({ LOG_LEVEL: 'silent' });
  t.after(close);
  const renameTable = (from, to) =>
    ctx.db.schema.alterTable(from).renameTo(to).execute();
  const run = t.mock.fn();
  run.mock.mockImplementationOnce(() => renameTable('jobs', 'jobs_away'));
  const runner = createJobRunner(ctx, { note: { run } });

  await enqueue(ctx, 'note');
  await runner.runDue();
  await renameTable('jobs_away', 'jobs');
  clock.advance(10 * MINUTE);
  await runner.runDue();
  assert.equal(run.mock.callCount(), 1);
});
