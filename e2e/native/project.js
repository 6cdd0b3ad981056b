import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const APP = path.join(import.meta.dirname, '../../app');

export const run = promisify(execFile);

export const readAppFile = name =>
  readFileSync(path.resolve(APP, name), 'utf8');

export const packageFolder = name =>
  createRequire(`${APP}/`)
    .resolve.paths(name)
    .map(modules => path.join(modules, name))
    .find(existsSync);

export const reactNative = (args, env) =>
  run(process.execPath, [`${packageFolder('react-native')}/cli.js`, ...args], {
    cwd: APP,
    env: { ...process.env, NODE_ENV: 'production', ...env },
    maxBuffer: 50_000_000,
  });
