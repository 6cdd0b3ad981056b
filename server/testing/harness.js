import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { readConfig } from '../config.js';
import { createServer } from '../createServer.js';
import { createClient, signUp } from './client.js';

export const POSTGRES = process.env.TEST_DATABASE_URL;
export const needsPostgres = { skip: !POSTGRES && 'needs TEST_DATABASE_URL' };

async function administer(connectionString, statement) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Empty storage: `{settings, remove}`. It is on PostgreSQL if `postgresUrl` names a server. */
export async function createStorage(postgresUrl = POSTGRES, encoding) {
  const settings = {
    DATA_DIR: await mkdtemp(join(tmpdir(), 'kitegear-test-')),
  };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) {
    const options = encoding
      ? `template template0 locale 'C' encoding '${encoding}'`
      : '';
    await administer(postgresUrl, `create database ${name} ${options}`);
    settings.DATABASE_URL = new URL(name, postgresUrl).href;
  }
  return {
    settings,
    async remove() {
      await rm(settings.DATA_DIR, { recursive: true, force: true });
      if (postgresUrl) {
        await administer(postgresUrl, `drop database ${name} with (force)`);
      }
    },
  };
}

/** Real time, which a test can move forward or hold still. */
function createTestClock() {
  let offset = 0;
  let heldAt;
  return {
    now: () => (heldAt ?? Date.now()) + offset,
    advance(ms) {
      offset += ms;
    },
    hold() {
      heldAt = Date.now();
    },
  };
}

/** Starts the real server on a free port with empty storage. `settings` are environment variables. */
export async function startServer(
  settings = {},
  { mode = 'local', logStream } = {},
) {
  const storage = await createStorage();
  const clock = createTestClock();
  const env = {
    PORT: '0',
    DEMO: '0',
    LOG_LEVEL: 'error',
    ...storage.settings,
    ...settings,
  };
  let running;

  async function start() {
    running = await createServer({
      config: readConfig(env, mode),
      clock,
      logStream,
    });
    const url = await running.listen();
    env.PORT = new URL(url).port;
    Object.assign(server, { url, app: running.app, ctx: running.ctx });
  }

  const server = {
    clock,
    env,
    signUp: profile => signUp(server, profile),
    runJobs: () => running.jobs.runDue(),
    /** Stops and starts again on the same port and storage. */
    async restart(changedSettings) {
      await running.close();
      Object.assign(env, changedSettings);
      await start();
    },
    async close() {
      await running.close();
      await storage.remove();
    },
  };
  server.visitor = createClient(server);
  await start();
  return server;
}
