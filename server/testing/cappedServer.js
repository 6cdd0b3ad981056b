import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import fc from 'fast-check';
import { STATUS_OF_CODE } from '../refusal.js';
import { createStorage } from './harness.js';
import { writeWebApp } from './scene.js';
import { startServerProcess } from './serverProcess.js';

const MEMORY_CAP_MB = 512;

const { FUZZ_SEED = 1, FUZZ_TIMES = 1 } = process.env;
let seed = FUZZ_SEED * 1000;

/** Calls `send` with seeded values of `inputs`. A failure names the value. */
export const throwAt = (inputs, runs, send) =>
  fc.assert(fc.asyncProperty(fc.noBias(inputs), send), {
    seed: seed++,
    numRuns: runs * FUZZ_TIMES,
    endOnFailure: true,
  });

export const headersOf = ({ accessToken }, type = 'application/json') => ({
  authorization: `Bearer ${accessToken}`,
  'content-type': type,
});

/** A local-mode server process with its heap capped, for requests that no client would send. */
export async function startCappedServer() {
  const { settings, remove } = await createStorage();
  const webDir = join(settings.DATA_DIR, 'web');
  await writeWebApp(webDir);
  const server = await startServerProcess(
    {
      ...settings,
      WEB_DIR: webDir,
      MAX_POSTS_PER_DAY: '100000',
      MAX_ACTIVE_LISTINGS: '100000',
    },
    {
      mode: 'local',
      nodeArgs: [
        `--max-old-space-size=${MEMORY_CAP_MB}`,
        `--import=${import.meta.resolve('./peakMemory.js')}`,
      ],
    },
  );

  return Object.assign(server, {
    /** Sends `path` and `body` exactly as given, and fails on a fault or an unclear refusal. */
    async send({ method, path, headers, body = '' }) {
      const sent = request(server.url, {
        method,
        path,
        agent: false,
        headers: {
          connection: 'keep-alive',
          'content-length': Buffer.byteLength(body),
          ...headers,
        },
      });
      // A refusal may arrive, and end the connection, before the body has left.
      sent.on('error', () => {});
      const [response] = await once(sent.end(body), 'response');
      const answer = {
        status: response.statusCode,
        text: await text(response),
      };
      sent.destroy();
      assert.ok(
        answer.status < 500,
        `${answer.text}\n${server.output().slice(-900)}`,
      );
      const isPage = response.headers['content-type']?.includes('html');
      if (answer.status >= 400 && !isPage) {
        answer.refusal = JSON.parse(answer.text);
        assertClear(answer.refusal);
        assert.equal(STATUS_OF_CODE[answer.refusal.code], answer.status);
      }
      return answer;
    },

    /** Stops the server, and fails if it crashed, logged a fault or ever passed its cap. */
    async close() {
      const { code, output } = await server.stop();
      const peakMb = await readFile(
        join(settings.DATA_DIR, 'peak-memory'),
        'utf8',
      ).catch(String);
      await remove();
      assert.equal(code, 0, output.slice(-2000));
      assert.deepEqual(
        output.match(/.*("msg":"a (request|job) failed).*/g),
        null,
      );
      assert.ok(peakMb < MEMORY_CAP_MB, `The server took ${peakMb} MB`);
      return Number(peakMb);
    },
  });
}

/** A refusal has a documented code and a sentence, not a text's key. */
export function assertClear(refusal) {
  const { code, message, fields } = refusal;
  assert.ok(
    code in STATUS_OF_CODE && code !== 'unavailable',
    JSON.stringify(refusal),
  );
  assert.equal(code !== 'validation' || Object.keys(fields).length > 0, true);
  for (const sentence of [message, ...Object.values(fields ?? {})]) {
    assert.match(sentence, /^[^{]+ [^{]+$/);
  }
}
