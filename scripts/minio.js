import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { freePort } from '../server/testing/freePort.js';
import { until } from '../server/testing/until.js';
import { findProgram } from './programs.js';

const ACCESS_KEY = 'kitegear';
// Real secrets hold characters that a URL must escape.
const SECRET = 'only/for+tests';

export const findMinio = () => findProgram('minio');

/**
 * Starts a throwaway MinIO on loopback with one empty bucket; `url` is its S3_URL.
 * `halt` and `resume` keep the data; `stop` removes it.
 */
export async function startMinio() {
  const program = findMinio();
  if (!program) {
    throw new Error('MinIO is not installed: no "minio" was found.');
  }
  const folder = await mkdtemp(join(tmpdir(), 'kitegear-minio-'));
  const address = `127.0.0.1:${await freePort()}`;
  const bucket = `http://${address}/photos`;
  const s3 = new AwsClient({
    accessKeyId: ACCESS_KEY,
    secretAccessKey: SECRET,
    service: 's3',
    retries: 0,
  });
  const answers = (...request) =>
    s3.fetch(...request).then(
      response => response.ok,
      () => false,
    );
  let child;
  let ended;

  async function resume() {
    child = spawn(
      program,
      ['server', '--quiet', '--address', address, 'data'],
      {
        cwd: folder,
        stdio: 'ignore',
        env: {
          HOME: folder,
          MINIO_ROOT_USER: ACCESS_KEY,
          MINIO_ROOT_PASSWORD: SECRET,
          MINIO_UPDATE: 'off',
          MINIO_CALLHOME_ENABLE: 'off',
          MINIO_BROWSER: 'off',
        },
      },
    );
    ended = once(child, 'exit');
    await until('MinIO to start', () => answers(`http://${address}/`));
  }

  function halt() {
    child.kill('SIGKILL');
    return ended;
  }

  await resume();
  await until('a bucket', () => answers(bucket, { method: 'PUT' }));
  return {
    url: `http://${ACCESS_KEY}:${encodeURIComponent(SECRET)}@${address}/photos`,
    halt,
    resume,
    /** Connections are still accepted, but nothing is answered until `thaw`. */
    freeze: () => child.kill('SIGSTOP'),
    thaw: () => child.kill('SIGCONT'),
    async fileNames() {
      const listing = await (await s3.fetch(`${bucket}?list-type=2`)).text();
      return [...listing.matchAll(/<Key>(.*?)<\/Key>/g)].map(match => match[1]);
    },
    async stop() {
      await halt();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
