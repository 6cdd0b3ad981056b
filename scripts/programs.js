import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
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
