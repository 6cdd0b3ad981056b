import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import {
  ACCESS_TABLE,
  MESSAGE_TABLE,
  ROLES,
  shapeOf,
} from './testing/accessTable.js';
import { drawPhoto, photoForm, withQuery } from './testing/client.js';
import { startServer } from './testing/harness.js';
import { buildScene, fillIn, writeWebApp } from './testing/scene.js';
import { connectSocket, shakeHands } from './testing/socket.js';

const registered = new Set();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) =>
    [method]
      .flat()
      .filter(name => name !== 'HEAD')
      .forEach(name => registered.add(shapeOf(name, url))),
  ),
);

const webDir = await mkdtemp(join(tmpdir(), 'kitegear-web-'));
await writeWebApp(webDir);
const server = await startServer({ WEB_DIR: webDir });
after(async () => {
  await server.close();
  await rm(webDir, { recursive: true });
});

async function freshScene() {
  const scene = await buildScene(server, server.clock.advance);
  await server.runJobs();
  return scene;
}

// Pages answer in HTML, and a refused handshake has only its status.
const CODE_OF_STATUS = {
  400: 'validation',
  401: 'unauthorized',
  404: 'not_found',
};
const outcomeOf = ({ status, body }) =>
  status < 400 ? 'ok' : (body?.code ?? CODE_OF_STATUS[status]);
const textOf = body =>
  Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body ?? '');
const expectedOf = (answers, roles) =>
  Object.fromEntries(roles.map(role => [role, answers[role] ?? answers.rest]));

async function ask(client, { method, path, query, body }) {
  if (path === '/ws') {
    return { status: await shakeHands(server, client.accessToken) };
  }
  const sent = path === '/media' ? photoForm(await drawPhoto()) : body;
  return client.call(method, withQuery(path, query), sent);
}

/** Fails if `text` holds another person's points, address or hidden number. */
function assertDiscreet({ people, shopPhone }, role, text) {
  const secrets = Object.entries(people)
    .filter(([other]) => other !== role)
    .flatMap(([, person]) => person.secrets ?? [person.email ?? []].flat());
  if (role === 'visitor') {
    secrets.push(shopPhone);
  }
  assert.deepEqual(
    secrets.filter(secret => text.includes(secret)),
    [],
    `${role} was told too much: ${text}`,
  );
}

test('the table names every route, and no other', () => {
  const named = new Set(
    ACCESS_TABLE.map(({ method, path }) => shapeOf(method, path)),
  );
  assert.deepEqual([...named].sort(), [...registered].sort());
});

test('the secrets that are looked for do reach their owner', async () => {
  const { people, names, shopPhone } = await freshScene();
  const text = JSON.stringify([
    await people.owner.get('/me'),
    await people.owner.get(`/listings/${names.active}`),
    await people.owner.get(`/users/${names.shop}`),
  ]);
  for (const secret of [...people.owner.secrets, shopPhone]) {
    assert.ok(text.includes(secret), secret);
  }
});

let unchangedScene;
const isRead = row => Number(row.method === 'GET');
for (const row of ACCESS_TABLE.toSorted((a, b) => isRead(b) - isRead(a))) {
  test(`${row.name} ${JSON.stringify(row.body ?? row.query ?? {}).slice(0, 50)}`, async () => {
    const scene = isRead(row)
      ? (unchangedScene ??= await freshScene())
      : await freshScene();
    const outcomes = {};
    for (const role of ROLES) {
      const answer = await ask(scene.people[role], fillIn(row, scene));
      outcomes[role] = outcomeOf(answer);
      assertDiscreet(scene, role, textOf(answer.body));
    }
    assert.deepEqual(outcomes, expectedOf(row.answers, ROLES));
  });
}

for (const [chat, answers] of Object.entries(MESSAGE_TABLE)) {
  test(`message:send into {${chat}}`, async () => {
    const scene = await freshScene();
    const roles = ROLES.filter(
      role => !['visitor', 'suspended'].includes(role),
    );
    const sockets = {};
    const outcomes = {};
    for (const role of roles) {
      sockets[role] = await connectSocket(server, scene.people[role]);
    }
    for (const role of roles) {
      const answer = await sockets[role].send({
        conversationId: scene.names[chat],
        text: 'For two only',
      });
      outcomes[role] = answer.code ?? 'ok';
    }
    assert.deepEqual(outcomes, expectedOf(answers, roles));
    for (const role of roles) {
      await sockets[role].close();
      const heard = JSON.stringify(sockets[role].frames);
      assertDiscreet(scene, role, heard);
      assert.equal(
        heard.includes('For two only'),
        outcomes[role] === 'ok',
        role,
      );
    }
  });
}

test('no list shows a blocked user the gear of the one who blocked them', async () => {
  const scene = await freshScene();
  const ownersGear = `"ownerId":"${scene.names.owner}"`;
  const seenBy = async role => {
    const rows = [];
    // A conversation keeps its listing's header.
    for (const row of ACCESS_TABLE.filter(
      each => isRead(each) && each.path !== '/conversations',
    )) {
      const { body } = await ask(scene.people[role], fillIn(row, scene));
      if (textOf(body).includes(ownersGear)) {
        rows.push(row.name);
      }
    }
    return rows;
  };
  assert.ok((await seenBy('stranger')).includes('GET /listings'));
  assert.deepEqual(await seenBy('blocked'), []);
});
