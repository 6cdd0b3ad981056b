// For a longer search: FUZZ_SEED=7 FUZZ_TIMES=30 node --test server/badInput.test.js
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { z } from 'zod';
import { PAGE_SIZE } from '../rules/limits.js';
import { messageSchema } from '../rules/schemas/chat.js';
import { ACCESS_TABLE, ROLES, shapeOf } from './testing/accessTable.js';
import {
  assertClear,
  headersOf,
  startCappedServer,
  throwAt,
} from './testing/cappedServer.js';
import { buildScene, fillIn } from './testing/scene.js';
import { connectSocket } from './testing/socket.js';
import * as spoil from './testing/spoil.js';

const server = await startCappedServer();
const { paths } = await server.visitor.get('/openapi.json');
const newScene = () => buildScene(server, server.advanceClock);
let scene = await newScene();

const OPERATIONS = new Map(
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      shapeOf(method, path),
      operation,
    ]),
  ),
);

/** The JSON schemas of a row's query and body, as far as its route declares them. */
function schemasOf({ method, path, query = {} }) {
  const { parameters = [], requestBody } =
    OPERATIONS.get(shapeOf(method, path)) ?? {};
  return {
    query: Object.fromEntries([
      ...Object.keys(query).map(name => [name, { type: 'string' }]),
      ...parameters
        .filter(each => each.in === 'query')
        .map(each => [each.name, each.schema]),
    ]),
    body: requestBody?.content['application/json']?.schema,
  };
}

/** Ways to spoil a row's request, as [changes to it, how many to try]. */
function spoilersOf(row, { query, body }) {
  const schemas = schemasOf(row);
  const names = Object.keys(schemas.query);
  const fieldCount = Object.keys(schemas.body?.properties ?? {}).length;
  const pathWith = segment =>
    fillIn(row.path.replace(/\{\w+\}/, '*'), scene).replace('*', () => segment);
  return [
    names.length > 0 && [
      fc.record({
        query: spoil.spoiledFields({ properties: schemas.query }, query),
      }),
      4 * names.length,
    ],
    schemas.body && [
      fc.record({
        body: spoil.spoiledFields(schemas.body, body).map(spoil.toJson),
      }),
      6 * fieldCount,
    ],
    row.method !== 'GET' && [
      fc.record({ body: spoil.spoiledJson(body ?? {}) }),
      5,
    ],
    row.path.includes('{') && [
      fc.record({ path: spoil.spoiledSegment.map(pathWith) }),
      8,
    ],
    [fc.record({ queryEnd: spoil.spoiledQueryEnd(names) }), 3],
    [fc.record({ headers: spoil.spoiledHeader }), 4],
  ].filter(Boolean);
}

const welcomeIn = ({ answers }) =>
  ROLES.findLast(role => (answers[role] ?? answers.rest) === 'ok');

// A route's further rows add something only if they bring other input.
const rows = ACCESS_TABLE.filter(
  row =>
    row ===
      ACCESS_TABLE.find(
        first =>
          shapeOf(first.method, first.path) === shapeOf(row.method, row.path),
      ) ||
    (welcomeIn(row) && (row.body || row.query)),
);

const LEAVES_RUINS =
  /^(DELETE \/(me|listings)|PATCH \/listings|PUT \/blocks)|sign-out|decisions/;

for (const row of rows) {
  test(`spoiled ${row.name}`, async () => {
    const { method, path, query, body } = fillIn(row, scene);
    const caller = scene.people[welcomeIn(row) ?? 'owner'];
    await caller.get('/me');
    for (const [changes, runs] of spoilersOf(row, { query, body })) {
      await throwAt(changes, runs, async change => {
        const sent = {
          path,
          query,
          body: spoil.toJson(body),
          queryEnd: '',
          ...change,
        };
        await server.send({
          method,
          path: `${sent.path}?${spoil.toQuery(sent.query)}${sent.queryEnd}`,
          headers: { ...headersOf(caller), ...sent.headers },
          body: sent.body,
        });
      });
    }
    if (method !== 'GET') {
      // Whatever got in must also come out again.
      for (const list of [
        '/me',
        '/me/listings',
        '/listings?sort=price',
        '/listings/facets',
        '/users',
      ]) {
        await server.send({
          method: 'GET',
          path: list,
          headers: headersOf(caller),
        });
      }
    }
    if (LEAVES_RUINS.test(row.name)) {
      scene = await newScene();
    }
  });
}

test('a spoiled cursor, or that of another list, harms no list', async () => {
  const { owner } = scene.people;
  for (let count = 0; count <= PAGE_SIZE; count += 1) {
    await owner.publish();
  }
  const cursors = [];
  for (const list of [
    '/me/listings',
    '/listings',
    '/listings?sort=price',
    '/listings?sort=distance&lat=36&lng=-5.6',
  ]) {
    cursors.push((await owner.get(list)).nextCursor);
  }
  const anyCursor = fc
    .constantFrom(...cursors)
    .chain(cursor =>
      fc.oneof(
        fc.constant(cursor),
        spoil.spoiledBytes(Buffer.from(cursor)).map(String),
      ),
    );
  for (const row of rows.filter(each => schemasOf(each).query.cursor)) {
    const { path, query } = fillIn(row, scene);
    const caller = scene.people[welcomeIn(row)];
    await caller.get('/me');
    await throwAt(anyCursor, 10, async cursor => {
      await server.send({
        method: 'GET',
        path: `${path}?${spoil.toQuery({ ...query, cursor })}`,
        headers: headersOf(caller),
      });
    });
  }
});

test('spoiled frames get an answer each, or a close code', async () => {
  const data = {
    conversationId: scene.names.chat,
    clientId: '<fresh>',
    text: 'Hello',
  };
  const frame = { event: 'message:send', data };
  const frames = fc.oneof(
    {
      weight: 3,
      arbitrary: spoil
        .spoiledFields(z.toJSONSchema(messageSchema, { io: 'input' }), data)
        .map(spoiled => spoil.toJson({ ...frame, data: spoiled })),
    },
    spoil
      .spoiledFields(
        { properties: { event: { type: 'string' }, data: {} } },
        { event: 'ping' },
      )
      .map(spoil.toJson),
    spoil.spoiledJson(frame),
  );
  let client;
  await throwAt(
    fc.tuple(frames, fc.boolean()),
    300,
    async ([sent = '', binary]) => {
      client ??= await connectSocket(server, scene.people.owner);
      client.socket.send(
        typeof sent === 'string' ? sent.replace('<fresh>', randomUUID()) : sent,
        { binary },
      );
      const answer = await client.nextAnswer().catch(() => null);
      if (!answer) {
        assert.ok([1007, 1009].includes(await client.closed));
        client = null;
      } else if (answer.event === 'message:error') {
        assertClear(answer.data);
      }
    },
  );
  await client?.close();
});

test('the server lived through all of it within its memory', async t => {
  t.diagnostic(`Peak resident memory: ${await server.close()} MB`);
});
