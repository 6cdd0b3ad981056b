import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { delimiter, join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

/** The path of a program on PATH or in one of `otherFolders`, if it is there. */
export const findProgram = (name, otherFolders = []) =>
  [...process.env.PATH.split(delimiter), ...otherFolders]
    .map(folder => join(folder, name))
    .find(existsSync);

/** Runs a command in the project's root with its output shown, and says whether it succeeded. */
export const succeeds = (command, env = {}) =>
  spawnSync(command, {
    cwd: ROOT,
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  }).status === 0;

export const CONCURRENCY = Math.max(1, Math.floor(availableParallelism() / 2));

/** Runs the test files of a folder, and says whether all passed. */
export function nodeTests(folder, { env, recursive = true } = {}) {
  const files = readdirSync(join(ROOT, folder), { recursive })
    .filter(file => file.endsWith('.test.js'))
    .map(file => join(folder, file));
  return succeeds(
    `node --test --test-reporter=spec --test-concurrency=${CONCURRENCY} ${files.join(' ')}`,
    env,
  );
}
