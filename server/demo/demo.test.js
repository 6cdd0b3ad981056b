import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../rules/limits.js';
import { writeFact } from '../db/facts.js';
import { TARIFA } from '../testing/client.js';
import { startServer } from '../testing/harness.js';
import { DEMO_RIDER } from './demoPeople.js';

test('the demo fills eight categories, says what it is, and stays as it is over restarts', async t => {
  const server = await startServer({ DEMO: '1' });
  t.after(server.close);
  const listings = await server.visitor.getAll('/listings');
  assert.ok(listings.length > 400);
  assert.ok(new Set(listings.map(listing => listing.category)).size >= 8);
  assert.deepEqual(
    new Set(listings.map(listing => listing.owner.kind)),
    new Set(['rider', 'school', 'shop']),
  );
  assert.ok(
    listings.every(
      ({ description, owner }) =>
        /Demo listing/.test(description) && /^Demo /.test(owner.displayName),
    ),
  );
  assert.equal(
    (await server.visitor.get('/listings/nearby')).places.length,
    15,
  );

  const rider = await server.signUp({ email: DEMO_RIDER });
  const [conversation] = await rider.getAll('/conversations');
  assert.equal(conversation.unread[rider.id], 1);
  const [school] = await rider.getAll('/me/follows');
  assert.ok((await rider.get(`/users/${school.id}`)).ratingCount > 0);
  assert.ok(
    (await rider.get('/listings/facets', { ...TARIFA, radius: 25 })).total > 40,
  );

  const total = async () =>
    (await server.visitor.get('/listings/facets')).total;
  await writeFact(server.ctx, 'demo', 'started');
  await server.restart();
  assert.equal(await total(), listings.length);
  server.clock.advance(90 * DAY);
  await server.restart();
  assert.equal(await total(), listings.length);
});

test('the demo stays out of a database that has users', async t => {
  const server = await startServer();
  t.after(server.close);
  await server.signUp();
  await server.restart({ DEMO: '1' });
  assert.deepEqual(await server.visitor.getAll('/listings'), []);
});
