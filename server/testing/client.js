import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const TARIFA = { name: 'Tarifa', lat: 36.0139, lng: -5.607 };

export const drawPhoto = ({
  width = 64,
  height = 48,
  background = '#2a93b8',
} = {}) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** `path` with a query string; an array repeats its parameter. */
export function withQuery(path, query = {}) {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values]
      .flat()
      .filter(value => value !== undefined)
      .map(value => [name, value]),
  );
  return pairs.length > 0 ? `${path}?${new URLSearchParams(pairs)}` : path;
}

/**
 * An outside client of the API. `call` returns `{status, body, headers}`; the
 * other methods return the body and throw on a refusal. `server.url` is read on
 * each call, so a client survives a restart.
 */
export function createClient(server, session = {}) {
  async function send(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(server.url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(client.accessToken && {
          authorization: `Bearer ${client.accessToken}`,
        }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? JSON.parse(bytes) : bytes,
    };
  }

  async function call(...request) {
    const answer = await send(...request);
    if (answer.status !== 401 || !client.refreshToken) {
      return answer;
    }
    // Tests move the clock past the access token's life.
    const refreshed = await send('POST', '/auth/refresh', {
      refreshToken: client.refreshToken,
    });
    if (refreshed.status !== 200) {
      return answer;
    }
    Object.assign(client, refreshed.body);
    return send(...request);
  }

  const expectOk = method => async (path, body) => {
    const answer = await call(method, path, body);
    if (answer.status >= 400) {
      throw new Error(
        `${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`,
      );
    }
    return answer.body;
  };

  const client = {
    ...session,
    id: session.user?.id,
    call,
    get: (path, query) => expectOk('GET')(withQuery(path, query)),
    post: expectOk('POST'),
    put: expectOk('PUT'),
    patch: expectOk('PATCH'),
    delete: expectOk('DELETE'),

    /** The items of every page of a list. */
    async getAll(path, query) {
      const items = [];
      let cursor;
      do {
        const page = await client.get(path, { ...query, cursor });
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },

    upload: async bytes =>
      client.post('/media', photoForm(bytes ?? (await drawPhoto()))),

    /** Publishes a valid Sell listing in Tarifa, with `fields` laid over it. */
    async publish(fields = {}) {
      const selling = fields.type !== 'wanted';
      if (selling && !fields.photos) {
        client.photo ??= client.upload();
      }
      return client.post('/listings', {
        type: 'sell',
        category: 'kite',
        title: 'Test kite in good shape',
        currency: 'EUR',
        location: TARIFA,
        ...(selling && {
          price: 60000,
          condition: 'good',
          photos: fields.photos ?? [await client.photo],
        }),
        ...fields,
      });
    },
  };
  return client;
}

export function photoForm(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** The same sign-in, talking to another server. */
export const on = (server, { user, accessToken }) =>
  createClient(server, { user, accessToken });

/** A client past the first-run step. `codeFor` gives the sign-in code of an address. */
async function signUpWith(
  server,
  codeFor,
  { email = `${randomUUID()}@test.example`, ...profile } = {},
) {
  const session = await createClient(server).post('/auth/code/verify', {
    email,
    code: await codeFor(email),
  });
  const client = createClient(server, { ...session, email });
  client.user = await client.patch('/me', {
    displayName: session.user.displayName ?? 'Test Rider',
    ...profile,
  });
  return client;
}

/** A client signed in to a local-mode server. */
export const signUp = (server, profile) =>
  signUpWith(server, () => '000000', profile);

/** A client signed in to a production-mode server with the code that `mailbox` got. */
export function signUpByMail(server, mailbox, profile) {
  async function askForCode(email) {
    await createClient(server).post('/auth/code/request', { email });
    return mailbox.codeFor(email);
  }
  return signUpWith(server, askForCode, profile);
}
