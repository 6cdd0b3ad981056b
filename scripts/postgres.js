import { execFile, execFileSync } from 'node:child_process';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from '../server/testing/freePort.js';
import { findProgram } from './programs.js';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, if they are installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER) : [];
  const initdb = findProgram(
    'initdb',
    versions.map(version => join(DEBIAN_FOLDER, version, 'bin')),
  );
  return initdb && dirname(realpathSync(initdb));
}

export function hasPostgis() {
  const shared = execFileSync(join(findPostgres(), 'pg_config'), [
    '--sharedir',
  ]);
  return existsSync(join(String(shared).trim(), 'extension/postgis.control'));
}

// PostgreSQL refuses to run as root.
function postgresAccount() {
  const idOf = kind => Number(execFileSync('id', [kind, 'postgres']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
}

/**
 * Starts a throwaway PostgreSQL on loopback. `settings` are its own, such as
 * `{shared_buffers: '1GB'}`. `halt` and `resume` keep the data; `stop` removes it.
 */
export async function startPostgres({ settings = {} } = {}) {
  const programs = findPostgres();
  if (!programs) {
    throw new Error('PostgreSQL is not installed: no "initdb" was found.');
  }
  const folder = await mkdtemp(join(tmpdir(), 'kitegear-postgres-'));
  const account = postgresAccount();
  if (account.uid) {
    await chown(folder, account.uid, account.gid);
  }
  const run = (program, ...args) =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...args], {
      cwd: folder,
      ...account,
    });
  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const resume = () => run('pg_ctl', '-l', 'log', '-o', options, '-w', 'start');
  const halt = (mode = 'fast') => run('pg_ctl', '-m', mode, '-w', 'stop');

  await run(
    'initdb',
    '--auth=trust',
    '--username=postgres',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await resume();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    halt,
    resume,
    async stop() {
      if (existsSync(join(folder, 'data/postmaster.pid'))) {
        await halt('immediate');
      }
      await rm(folder, { recursive: true, force: true });
    },
  };
}
