import { HOUR, MINUTE } from '../../rules/limits.js';
import { enqueue } from './queue.js';

const POLL_INTERVAL = 1000;
const BATCH_SIZE = 50;
// A job whose process died is taken up again after this long.
const LEASE = 5 * MINUTE;
const MAX_ATTEMPTS = 80;

const retryDelay = attempts => Math.min(HOUR, 1000 * 2 ** attempts);

/**
 * Runs job rows. `handlers` maps a kind to `{run(ctx, payload), every?}`; a kind
 * with `every` recurs. Any number of processes may share the table.
 */
export function createJobRunner(ctx, handlers) {
  const { db, clock, log } = ctx;
  const change = (job, values) =>
    db.updateTable('jobs').set(values).where('id', '=', job.id);
  const remove = job => db.deleteFrom('jobs').where('id', '=', job.id);
  let round = Promise.resolve();
  let unsavedOutcome;
  let timer;
  let stopped = false;

  async function claim(job) {
    const { numUpdatedRows } = await change(job, {
      run_at: clock.now() + LEASE,
      attempts: job.attempts + 1,
    })
      .where('run_at', '=', job.run_at)
      .where('attempts', '=', job.attempts)
      .executeTakeFirst();
    return numUpdatedRows > 0;
  }

  /** Returns the statement that records how the job went. */
  async function perform(job) {
    const { run, every } = handlers[job.kind];
    try {
      await run(ctx, JSON.parse(job.payload));
    } catch (error) {
      const givingUp = !every && job.attempts >= MAX_ATTEMPTS;
      log.error(
        { err: error.cause ?? error, job: job.kind, givingUp },
        'a job failed',
      );
      return givingUp
        ? remove(job)
        : change(job, {
            run_at: clock.now() + retryDelay(job.attempts),
          });
    }
    return every
      ? change(job, { run_at: clock.now() + every, attempts: 0 })
      : remove(job);
  }

  // An outcome is kept through a database outage, or a sent mail would go out again.
  async function saveOutcome() {
    await unsavedOutcome?.execute();
    unsavedOutcome = null;
  }

  async function drain() {
    await saveOutcome();
    while (!stopped) {
      const due = await db
        .selectFrom('jobs')
        .selectAll()
        .where('run_at', '<=', clock.now())
        .where('kind', 'in', Object.keys(handlers))
        .orderBy('run_at')
        .orderBy('id')
        .limit(BATCH_SIZE)
        .execute();
      if (due.length === 0) {
        return;
      }
      for (const job of due) {
        if (!stopped && (await claim(job))) {
          unsavedOutcome = await perform(job);
          await saveOutcome();
          // SQLite answers without yielding, so requests need their turn here.
          await new Promise(setImmediate);
        }
      }
    }
  }

  /** Runs everything that is due, after the round under way. */
  function runDue() {
    round = round
      .then(drain)
      .catch(error => log.error({ err: error }, 'jobs could not be read'));
    return round;
  }

  function poll() {
    timer = setTimeout(
      () => runDue().then(() => stopped || poll()),
      POLL_INTERVAL,
    );
  }

  return {
    runDue,
    async start() {
      for (const [kind, { every }] of Object.entries(handlers)) {
        if (every) {
          await enqueue(ctx, kind, {}, { uniqueKey: kind });
        }
      }
      poll();
    },
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await round;
    },
  };
}
