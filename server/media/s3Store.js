import { AwsClient } from 'aws4fetch';

const TIMEOUT = 10_000;

const reasonIn = bytes => /<Code>(\w+)<\/Code>/.exec(bytes)?.[1];

/** `url` is https://key:secret@host/bucket. */
export function s3Store({ url, region }) {
  const { username, password, origin, pathname } = new URL(url);
  const bucket = origin + pathname.replace(/\/$/, '');
  const client = new AwsClient({
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    service: 's3',
    region,
  });

  async function attempt(name, request, signal) {
    // The signal goes to `fetch`: one inside a Request can be lost to garbage collection.
    const response = await fetch(
      await client.sign(`${bucket}/${name}`, request),
      { signal },
    );
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) {
      return bytes;
    }
    // A missing bucket is a 404 too, and must not pass for a deleted photo.
    const reason = reasonIn(bytes);
    if (reason === 'NoSuchKey' && request.method !== 'PUT') {
      return null;
    }
    throw new Error(
      `The photo store answered ${request.method} with ${response.status} ${reason ?? response.statusText}`,
    );
  }

  /** Tries twice within the timeout: stores drop idle connections and fail the odd call. */
  function call(name, request) {
    const signal = AbortSignal.timeout(TIMEOUT);
    const send = () => attempt(name, request, signal);
    return send().catch(send);
  }

  return {
    put: (name, body) =>
      call(name, {
        method: 'PUT',
        body,
        headers: { 'content-type': 'image/jpeg' },
      }),
    get: name => call(name, { method: 'GET' }),
    remove: name => call(name, { method: 'DELETE' }),
  };
}
