import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { createClient } from './client.js';
import { freePort } from './freePort.js';
import { until } from './until.js';

const CLI = join(import.meta.dirname, '../cli.js');
const MOVABLE_CLOCK = import.meta.resolve('./movableClock.js');

/**
 * Runs `node server/cli.js …args` with `env` as its only settings. `output` is
 * all that it has printed, and `ended` resolves with `{code, signal, output}`.
 */
export function runCli(args, env, nodeArgs = []) {
  const child = spawn(process.execPath, [...nodeArgs, CLI, ...args], {
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const run = { child, output: '' };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (run.output += text));
  }
  run.ended = once(child, 'close').then(([code, signal]) => ({
    code,
    signal,
    output: run.output,
  }));
  return run;
}

/**
 * Starts a real server process and waits until it answers; if it ends first, the
 * error holds its output. `settings` are environment variables, such as those of
 * `createStorage` and `productionSettings`. Each start takes a free port.
 */
export async function startServerProcess(
  settings,
  { mode = 'production', nodeArgs = [] } = {},
) {
  let run;
  let clockOffset = 0;

  const server = {
    env: { DEMO: '0', ...settings },
    output: () => run.output,
    isRunning: () => run.child.exitCode === null && !run.child.signalCode,

    async start() {
      const port = await freePort();
      server.url = `http://127.0.0.1:${port}`;
      run = runCli(
        mode === 'production' ? ['serve'] : [],
        { ...server.env, PORT: port, TEST_CLOCK_OFFSET: clockOffset },
        [...nodeArgs, '--import', MOVABLE_CLOCK],
      );
      await until('the server to start', async () => {
        if (!server.isRunning()) {
          throw new Error(`The server ended:\n${(await run.ended).output}`);
        }
        const health = await server.visitor
          .call('GET', '/health')
          .catch(String);
        return health.status === 200;
      });
    },

    /** Resolves with `{code, signal, output}` once the process has ended. */
    stop(signal = 'SIGTERM') {
      run.child.kill(signal);
      return run.ended;
    },

    async advanceClock(ms) {
      clockOffset += ms;
      run.child.send(clockOffset);
      await once(run.child, 'message');
    },
  };
  server.visitor = createClient(server);
  await server.start();
  return server;
}

/** A client signed in to a production-mode server with the code that `mailbox` got. */
export async function signUpByMail(
  server,
  mailbox,
  { email = `${randomUUID()}@test.example`, ...profile } = {},
) {
  const visitor = createClient(server);
  await visitor.post('/auth/code/request', { email });
  const session = await visitor.post('/auth/code/verify', {
    email,
    code: mailbox.codeFor(email),
  });
  const client = createClient(server, { ...session, email });
  client.user = await client.patch('/me', {
    displayName: session.user.displayName ?? 'Test Rider',
    ...profile,
  });
  return client;
}
