// Kills servers and takes away what they need: `npm run faults -- --rounds 50 --seed 1`.
import { parseArgs } from 'node:util';
import { findMinio } from '../../scripts/minio.js';
import { findPostgres } from '../../scripts/postgres.js';
import { nodeTests } from '../../scripts/programs.js';

function refuse(message) {
  console.error(message);
  process.exit(2);
}

const { values } = parseArgs({
  options: {
    rounds: { type: 'string', default: '50' },
    seed: { type: 'string', default: '1' },
  },
});
for (const [name, value] of Object.entries(values)) {
  if (!/^[1-9]\d*$/.test(value)) {
    refuse(`--${name} takes a whole number from 1.`);
  }
}
if (!findPostgres() || !findMinio()) {
  refuse('PostgreSQL and MinIO must be installed; .ci/run shows how.');
}
const env = { FAULT_ROUNDS: values.rounds, FAULT_SEED: values.seed };
process.exitCode = nodeTests('e2e/faults', { env }) ? 0 : 1;
