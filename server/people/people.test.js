import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_BLOCKS, MAX_FOLLOWS } from '../../rules/schemas/people.js';
import { findOrCreateUser, updateUser } from '../accounts/users.js';
import { inTransaction } from '../db/transaction.js';
import { TARIFA } from '../testing/client.js';
import { ana, ben, codeOf, server } from '../testing/twoRiders.js';
import { addBlock } from './blocks.js';
import { follow } from './follows.js';

const idsAt = async (client, path, query) =>
  (await client.getAll(path, query)).map(item => item.id);

test('a profile never shows an e-mail address or a rider’s coordinates', async () => {
  const path = `/users/${ana.id}`;
  await ana.patch('/me', { phone: '+34 600 123 456' });
  const profile = await ben.get(path, { lat: 36, lng: -5 });
  assert.deepEqual(profile.homeSpot, { name: 'Tarifa' });
  assert.doesNotMatch(JSON.stringify(profile), /@|36\.01|distanceKm|600 123/);

  await ana.patch('/me', { showPhone: true, kind: 'school' });
  assert.equal((await ben.get(path)).phone, '+34 600 123 456');
  const seen = await server.visitor.get(path, { lat: 36.1, lng: -5.607 });
  assert.deepEqual(
    [seen.phone, seen.homeSpot, seen.distanceKm],
    [null, TARIFA, 10],
  );
});

test('a profile counts and lists active and sold gear, and nothing else', async () => {
  const made = {};
  for (const status of ['active', 'sold', 'paused']) {
    made[status] = (await ana.publish()).id;
    await ana.patch(`/listings/${made[status]}`, { status });
  }
  const board = await ana.publish({ category: 'board' });
  const { activeCount, soldCount, categories } = await ben.get(
    `/users/${ana.id}`,
  );
  assert.deepEqual(
    [activeCount, soldCount, categories],
    [2, 1, { kite: 1, board: 1 }],
  );

  const path = `/users/${ana.id}/listings`;
  assert.deepEqual(await idsAt(ben, path), [board.id, made.active]);
  assert.deepEqual(await idsAt(ben, path, { category: 'kite' }), [made.active]);
  assert.deepEqual(await idsAt(ben, path, { status: 'sold' }), [made.sold]);
  assert.equal(await codeOf(ben, 'GET', `${path}?status=paused`), 'validation');
  assert.equal((await ben.get(path)).items[0].location.lat, undefined);
});

test('a deleted account is not found, and no longer follows', async () => {
  await ana.put(`/follows/${ben.id}`);
  await ana.delete('/me');
  for (const part of ['', '/listings', '/ratings']) {
    assert.equal(
      await codeOf(ben, 'GET', `/users/${ana.id}${part}`),
      'not_found',
    );
  }
  assert.equal(await codeOf(ben, 'PUT', `/follows/${ana.id}`), 'not_found');
  assert.equal((await ben.get(`/users/${ben.id}`)).followerCount, 0);
});

test('a suspended account is left out of profiles and follows', async () => {
  await ana.publish();
  await ben.put(`/follows/${ana.id}`);
  await updateUser(server.ctx, Number(ana.id), { status: 'suspended' });
  assert.equal(await codeOf(ben, 'GET', `/users/${ana.id}`), 'not_found');
  assert.deepEqual(await idsAt(ben, '/me/follows'), []);
  assert.deepEqual(await idsAt(ben, '/me/follows/listings'), []);
});

test('parallel follows make one, which both sides see', async () => {
  await Promise.all(
    [1, 2, 3, 4].flatMap(() => [
      ben.put(`/follows/${ana.id}`),
      ana.put(`/follows/${ben.id}`),
    ]),
  );
  const { followerCount, following } = await ben.get(`/users/${ana.id}`);
  assert.deepEqual([followerCount, following], [1, true]);
  assert.deepEqual(await idsAt(ben, '/me/follows'), [ana.id]);
  assert.deepEqual(await idsAt(ana, '/me/followers'), [ben.id]);

  await ben.delete(`/follows/${ana.id}`);
  assert.deepEqual(await ben.get('/me/follows/ids'), { ids: [] });
  assert.deepEqual(await ana.get('/me/follows/ids'), { ids: [ben.id] });
});

test('gear is new from the follow until it is seen, wherever it is', async () => {
  const publish = fields => {
    server.clock.advance(1000);
    return ana.publish(fields);
  };
  const old = await publish();
  await ben.put(`/follows/${ana.id}`);
  const far = await publish({
    location: { name: 'Perth', lat: -32, lng: 116 },
  });
  const gear = await ben.getAll('/me/follows/listings');
  assert.deepEqual(
    gear.map(({ id, isNew }) => [id, isNew]),
    [
      [far.id, true],
      [old.id, false],
    ],
  );

  await publish();
  assert.deepEqual(await ben.get('/me/follows/new'), { count: 2 });
  const see = until => ben.post('/me/follows/seen', { until });
  assert.deepEqual(await see(far.publishedAt), { count: 1 });
  assert.deepEqual(await see('2999-01-01T00:00:00Z'), { count: 0 });
  await publish();
  assert.deepEqual(await ben.get('/me/follows/new'), { count: 1 });
});

test('a block ends follows and hides gear both ways, but the profile opens', async () => {
  const pairs = [
    [ana, ben],
    [ben, ana],
  ];
  for (const [viewer, other] of pairs) {
    other.listing = await other.publish();
    await viewer.put(`/follows/${other.id}`);
    await viewer.put(`/saves/${other.listing.id}`);
  }
  await ana.put(`/blocks/${ben.id}`);

  for (const [viewer, other] of pairs) {
    const profile = await viewer.get(`/users/${other.id}`);
    assert.deepEqual(
      [profile.activeCount, profile.followerCount, profile.blocked],
      [0, 0, viewer === ana],
    );
    for (const path of [
      `/users/${other.id}/listings`,
      '/me/follows',
      '/me/follows/listings',
      '/me/saves',
    ]) {
      assert.deepEqual(await idsAt(viewer, path), [], path);
    }
    assert.equal(
      await codeOf(viewer, 'PUT', `/follows/${other.id}`),
      'blocked',
    );
    assert.equal(
      await codeOf(viewer, 'PUT', `/saves/${other.listing.id}`),
      'not_found',
    );
  }

  await ben.delete(`/blocks/${ana.id}`);
  assert.deepEqual(await idsAt(ana, '/me/blocks'), [ben.id]);
  await ana.delete(`/blocks/${ben.id}`);
  assert.deepEqual(await idsAt(ben, '/me/saves'), [ana.listing.id]);
  assert.deepEqual(await idsAt(ben, '/me/follows'), []);
});

test('a follow that races with a block never outlives it', async () => {
  for (let round = 0; round < 10; round++) {
    await Promise.all([
      ben.call('PUT', `/follows/${ana.id}`),
      ana.put(`/blocks/${ben.id}`),
    ]);
    assert.deepEqual(await idsAt(ana, '/me/followers'), []);
    await ana.delete(`/blocks/${ben.id}`);
  }
});

for (const [name, add, max] of [
  ['follows', follow, MAX_FOLLOWS],
  ['blocks', addBlock, MAX_BLOCKS],
]) {
  test(`${name} need sign-in and another person, and stop at ${max}`, async () => {
    assert.equal(
      await codeOf(server.visitor, 'PUT', `/${name}/${ana.id}`),
      'unauthorized',
    );
    assert.equal(await codeOf(ana, 'PUT', `/${name}/${ana.id}`), 'forbidden');
    assert.equal(await codeOf(ana, 'PUT', `/${name}/nobody`), 'not_found');

    await inTransaction(server.ctx, async tx => {
      for (let index = 1; index < max; index++) {
        const { id } = await findOrCreateUser(tx, {
          email: `${index}@test.example`,
          language: 'en',
        });
        await add(tx, Number(ana.id), id);
      }
    });
    const others = [ben, await server.signUp(), await server.signUp()];
    const codes = await Promise.all(
      others.map(({ id }) => codeOf(ana, 'PUT', `/${name}/${id}`)),
    );
    assert.deepEqual(codes.sort(), ['limit', 'limit', undefined]);
    assert.equal(new Set(await idsAt(ana, `/me/${name}`)).size, max);
  });
}
