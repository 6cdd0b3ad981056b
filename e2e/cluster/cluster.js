import pg from 'pg';
import { startMinio } from '../../scripts/minio.js';
import { startPostgres } from '../../scripts/postgres.js';
import { signUpByMail } from '../../server/testing/client.js';
import { createStorage } from '../../server/testing/harness.js';
import { raceFor } from '../../server/testing/locks.js';
import {
  openMailbox,
  productionSettings,
} from '../../server/testing/mailbox.js';
import { startServerProcess } from '../../server/testing/serverProcess.js';
import { until } from '../../server/testing/until.js';

/** Two production servers that share nothing but one PostgreSQL, one MinIO and one mailbox. */
export async function startCluster(settings) {
  const closers = [];
  async function keep(opening, close) {
    const thing = await opening;
    closers.unshift(() => close(thing));
    return thing;
  }
  async function close() {
    for (const closer of closers) {
      await closer();
    }
  }
  try {
    return { ...(await assemble(keep, settings)), close };
  } catch (error) {
    await close();
    throw error;
  }
}

async function assemble(keep, settings) {
  const postgres = await keep(
    startPostgres({ settings: { fsync: 'off' } }),
    it => it.stop(),
  );
  const minio = await keep(startMinio(), it => it.stop());
  const mailbox = await keep(openMailbox(), it => it.close());
  const database = await keep(new pg.Client(postgres.url), it => it.end());
  await database.connect();
  const rowsOf = async (...query) => (await database.query(...query)).rows;
  let clockOffset = 0;

  async function startServer() {
    const storage = await keep(createStorage(null), it => it.remove());
    const starting = startServerProcess({
      ...storage.settings,
      ...productionSettings(mailbox),
      DATABASE_URL: postgres.url,
      S3_URL: minio.url,
      ...settings,
    });
    return keep(starting, it => it.stop('SIGKILL'));
  }

  const jobsToEnd = () =>
    until('the jobs to end', async () => {
      const open = await rowsOf(
        'select id from jobs where run_at <= $1 or attempts > 0',
        [Date.now() + clockOffset],
      );
      return open.length === 0;
    });

  // Every new table writes to pg_type.
  const servers = await raceFor(database, 'pg_type', () =>
    Promise.all([startServer(), startServer()]),
  );

  return {
    servers,
    minio,
    mailbox,
    rowsOf,
    signUp: () => signUpByMail(servers[0], mailbox),

    /** Moves both clocks by a minute or more, lets both servers reach for the same due jobs, and waits for those. */
    async passTime(ms) {
      await jobsToEnd();
      clockOffset += ms;
      await raceFor(database, 'jobs', () =>
        Promise.all(servers.map(server => server.advanceClock(ms))),
      );
      await jobsToEnd();
    },
  };
}
