import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_SAVES } from '../../rules/schemas/people.js';
import { ana, ben, codeOf, server } from '../testing/twoRiders.js';

test('parallel saves count once each, and are no edit', async () => {
  const { id, updatedAt } = await ana.publish();
  const cleo = await server.signUp();
  server.clock.advance(1000);
  const twice = send => Promise.all([ben, cleo, ben, cleo].map(send));
  const stored = async () => {
    const listing = await ana.get(`/listings/${id}`);
    return [listing.saveCount, listing.updatedAt];
  };
  await twice(user => user.put(`/saves/${id}`));
  assert.deepEqual(await stored(), [2, updatedAt]);
  await twice(user => user.delete(`/saves/${id}`));
  assert.deepEqual(await stored(), [0, updatedAt]);

  await cleo.put(`/saves/${id}`);
  await cleo.delete('/me');
  assert.deepEqual(await stored(), [0, updatedAt]);
  assert.equal(await codeOf(ana, 'PUT', `/saves/${id}`), 'forbidden');
});

test('a price drop is measured against the price when saved, across currencies', async () => {
  const { id } = await ana.publish({ price: 60000 });
  await ben.put(`/saves/${id}`);
  const dropAfter = async changes => {
    await ana.patch(`/listings/${id}`, changes);
    await ben.put(`/saves/${id}`);
    return (await ben.get('/me/saves')).items[0].priceDroppedFrom;
  };
  const saved = { price: 60000, currency: 'EUR' };
  assert.equal(await dropAfter({ price: 70000 }), null);
  assert.equal(await dropAfter({ price: 65000 }), null);
  assert.deepEqual(await dropAfter({ price: 59900 }), saved);
  assert.equal(await dropAfter({ price: 59000, currency: 'GBP' }), null);
  assert.deepEqual(await dropAfter({ price: 90000, currency: 'DKK' }), saved);
});

test('saves page in full past what may not be seen, and keep what was sold', async () => {
  const ids = [];
  for (let index = 0; index < 25; index++) {
    ids.unshift((await ana.publish()).id);
    await ben.put(`/saves/${ids[0]}`);
  }
  const [paused, deleted, ...visible] = ids;
  await ana.patch(`/listings/${paused}`, { status: 'paused' });
  await ana.delete(`/listings/${deleted}`);
  await ana.patch(`/listings/${visible[0]}`, { status: 'sold' });

  const { items } = await ben.get('/me/saves');
  assert.deepEqual([items.length, items[0].status], [20, 'sold']);
  assert.deepEqual(
    (await ben.getAll('/me/saves')).map(({ id }) => id),
    visible,
  );
  assert.deepEqual(await ben.get('/me/saves/ids'), { ids: visible });
  assert.equal(await codeOf(ben, 'PUT', `/saves/${paused}`), 'not_found');
});

test(`saves stop at ${MAX_SAVES}, and a deleted listing frees its place`, async () => {
  const { db } = server.ctx;
  const [first, second] = [await ana.publish(), await ana.publish()];
  const { id, ...row } = await db
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', Number(first.id))
    .executeTakeFirst();
  const copies = await db
    .insertInto('listings')
    .values(Array(MAX_SAVES - 1).fill(row))
    .returning('id as listing_id')
    .execute();
  const save = {
    user_id: Number(ben.id),
    saved_currency: 'EUR',
    created_at: 0,
  };
  await db
    .insertInto('saves')
    .values(copies.map(copy => ({ ...save, ...copy })))
    .execute();

  await ben.put(`/saves/${first.id}`);
  await ben.put(`/saves/${first.id}`);
  assert.equal(await codeOf(ben, 'PUT', `/saves/${second.id}`), 'limit');
  await ana.delete(`/listings/${first.id}`);
  await ben.put(`/saves/${second.id}`);
});
