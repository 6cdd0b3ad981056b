// Builds what is missing or older than its sources.
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, succeeds } from './programs.js';

const NOT_SOURCES = /^(node_modules|android|ios|testing)$|\.test\.js$/;

const PRODUCTS = [
  {
    name: 'the list of places',
    output: 'dist/gazetteer.sqlite',
    sources: [
      'scripts/build-gazetteer.js',
      'scripts/gazetteer',
      'server/places',
      'rules/text.js',
    ],
    command: 'node scripts/build-gazetteer.js',
  },
  {
    name: 'the app',
    output: 'dist/app/index.html',
    sources: ['app', 'rules', 'package-lock.json'],
    command: 'npx vite build --config app/vite.config.mjs --logLevel error',
  },
];

function lastChange(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) {
    return stats?.mtimeMs ?? 0;
  }
  const entries = readdirSync(path).filter(name => !NOT_SOURCES.test(name));
  return Math.max(
    stats.mtimeMs,
    ...entries.map(name => lastChange(join(path, name))),
  );
}

for (const { name, output, sources, command } of PRODUCTS) {
  const builtAt = lastChange(join(ROOT, output));
  if (sources.some(source => lastChange(join(ROOT, source)) > builtAt)) {
    console.error(`Building ${name}…`);
    if (!succeeds(command)) {
      process.exit(1);
    }
  }
}
