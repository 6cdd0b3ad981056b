import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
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

/** Runs a command that must succeed, and returns what it printed. */
export async function succeed(args, settings) {
  const { code, output } = await runCli(args, settings).ended;
  assert.equal(code, 0, output);
  return output;
}

/** Runs a command that must fail with this message and no stack. */
export async function refuse(args, settings, message) {
  const { code, output } = await runCli(args, settings).ended;
  assert.match(output, message);
  assert.doesNotMatch(output, /^\s+at /m);
  assert.equal(code, 1);
  return output;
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
