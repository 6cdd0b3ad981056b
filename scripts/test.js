// Runs every check, or those whose names are given: `npm test -- server browser`.
import { findChromium } from '../e2e/support/chromium.js';
import { findMinio } from './minio.js';
import { findPostgres, hasPostgis, startPostgres } from './postgres.js';
import { CONCURRENCY, nodeTests, succeeds } from './programs.js';

async function serverOnPostgres() {
  const postgres = await startPostgres({
    settings: { fsync: 'off', max_connections: 300 },
  });
  try {
    return nodeTests('server', { env: { TEST_DATABASE_URL: postgres.url } });
  } finally {
    await postgres.stop();
  }
}

const browser = () =>
  (findChromium() || succeeds('npx playwright-core install chromium')) &&
  nodeTests('e2e', { recursive: false });

const needsPostgres = () => !findPostgres() && 'PostgreSQL';

const needsPostgis = () => needsPostgres() || (!hasPostgis() && 'PostGIS');

const needsPostgresAndMinio = () =>
  needsPostgres() || (!findMinio() && 'MinIO');

const CHECKS = [
  {
    name: 'lint',
    run: () =>
      succeeds('npx eslint --max-warnings 0 . && npx prettier --check .'),
  },
  { name: 'rules', run: () => nodeTests('rules') },
  { name: 'spots', run: () => nodeTests('scripts') },
  { name: 'server', run: () => nodeTests('server') },
  { name: 'postgres', run: serverOnPostgres, missing: needsPostgres },
  {
    name: 'cluster',
    run: () => nodeTests('e2e/cluster'),
    missing: needsPostgresAndMinio,
  },
  {
    name: 'faults',
    run: () => succeeds('node e2e/faults/run.js --rounds 3'),
    missing: needsPostgresAndMinio,
  },
  {
    name: 'phone',
    run: () =>
      succeeds(
        `npx jest --config app/jest.config.js --maxWorkers=${CONCURRENCY}`,
      ),
  },
  { name: 'bundles', run: () => nodeTests('e2e/native') },
  { name: 'browser', run: browser },
  {
    name: 'bench',
    run: () => succeeds('node bench/run.js --listings 2000 --check'),
    missing: needsPostgis,
  },
  { name: 'package', run: () => nodeTests('e2e/package') },
];

const wanted = process.argv.slice(2);
const unknown = wanted.find(name => !CHECKS.some(check => check.name === name));
if (unknown) {
  console.error(
    `"${unknown}" is none of: ${CHECKS.map(check => check.name).join(', ')}`,
  );
  process.exit(2);
}

const results = [];
for (const { name, run, missing } of CHECKS.filter(
  check => wanted.length === 0 || wanted.includes(check.name),
)) {
  console.log(`\n=== ${name} ===`);
  const program = missing?.();
  if (program) {
    // CI installs everything, so there a skip is a failure.
    results.push({
      name,
      outcome: process.env.CI ? 'failed' : 'skipped',
      note: ` (${program} is not installed)`,
    });
  } else {
    results.push({
      name,
      outcome: (await run()) ? 'passed' : 'failed',
      note: '',
    });
  }
}

const count = outcome =>
  results.filter(result => result.outcome === outcome).length;
console.log(
  `\n${results.map(({ name, outcome, note }) => `${name}: ${outcome}${note}`).join('\n')}`,
);
console.log(
  `checks: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped`,
);
process.exitCode = count('failed') > 0 ? 1 : 0;
