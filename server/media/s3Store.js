import { AwsClient } from 'aws4fetch';

const TIMEOUT = 10_000;

/** `url` is https://key:secret@host/bucket. */
export function s3Store({ url, region }) {
  const { username, password, origin, pathname } = new URL(url);
  const bucket = origin + pathname.replace(/\/$/, '');
  const client = new AwsClient({
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    service: 's3',
    region,
    retries: 2,
  });

  async function call(method, name, body) {
    const response = await client.fetch(`${bucket}/${name}`, {
      method,
      body,
      signal: AbortSignal.timeout(TIMEOUT),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) {
      return bytes;
    }
    if (response.status === 404 && method !== 'PUT') {
      return null;
    }
    throw new Error(`The photo store answered ${response.status} to ${method}`);
  }

  return {
    put: (name, bytes) => call('PUT', name, bytes),
    get: name => call('GET', name),
    remove: name => call('DELETE', name),
  };
}
