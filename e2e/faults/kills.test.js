import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startPostgres } from '../../scripts/postgres.js';
import { chanceFrom } from '../../server/demo/chance.js';
import { gatherCrowd, NO_POSTING_LIMITS } from './crowd.js';
import { startVictim } from './victim.js';

const { FAULT_ROUNDS: rounds = 3, FAULT_SEED: seed = 1 } = process.env;

async function killInRounds(t, databaseSettings) {
  const server = await startVictim(t, {
    ...databaseSettings,
    ...NO_POSTING_LIMITS,
  });
  const crowd = await gatherCrowd(server, seed);
  const chance = chanceFrom(`${seed} kills`);

  for (let round = 0; round < rounds; round += 1) {
    await crowd.suffer({
      after: chance.between(20, 80),
      // Without the wait, every kill would fall just after an answer.
      strike: () =>
        sleep(chance.between(0, 20)).then(() => server.stop('SIGKILL')),
      recover: server.start,
    });
  }
  t.diagnostic(JSON.stringify({ kills: Number(rounds), ...crowd.figures }));
}

describe(
  'kill -9 loses no acknowledged write, doubles none and keeps search in step',
  { concurrency: true },
  () => {
    test('on SQLite', t => killInRounds(t, {}));

    test('on PostgreSQL', async t => {
      const postgres = await startPostgres();
      t.after(postgres.stop);
      await killInRounds(t, { DATABASE_URL: postgres.url });
    });
  },
);
