import assert from 'node:assert/strict';
import { test } from 'node:test';
import { travel } from '../../rules/geo.js';
import { startServer } from '../testing/harness.js';

const SEVILLE = { lat: 37.39, lng: -5.99 };
const DAKHLA = { lat: 23.72, lng: -15.93 };

test('no two of the nearest places hold the same gear', async t => {
  const server = await startServer();
  t.after(() => server.close());
  const seller = await server.signUp();
  for (const km of [0, 35, 70, 400]) {
    const location = { name: `Town ${km}`, ...travel(SEVILLE, km, 0) };
    await seller.publish({ location });
  }

  const { places } = await server.visitor.get('/listings/nearby', DAKHLA);
  const ids = [];
  for (const { lat, lng } of places) {
    const found = await server.visitor.getAll('/listings', { lat, lng });
    ids.push(...found.map(({ id }) => id));
  }
  assert.equal(places.length, 2);
  assert.deepEqual(ids, [...new Set(ids)]);
});
