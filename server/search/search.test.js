import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { SORTS } from '../../rules/filters.js';
import { travel } from '../../rules/geo.js';
import { TARIFA, withQuery } from '../testing/client.js';
import { startServer } from '../testing/harness.js';
import { NO_LIMITS } from '../testing/searchMarket.js';
import { prepareSearch } from './sync.js';

const NEAR_TARIFA = { lat: TARIFA.lat, lng: TARIFA.lng };
const idsOf = listings => listings.map(listing => listing.id);

async function start(t) {
  const server = await startServer(NO_LIMITS);
  t.after(() => server.close());
  return { server, seller: await server.signUp(), visitor: server.visitor };
}

test('a result is the public listing, with what changed since it was written', async t => {
  const { server, seller, visitor } = await start(t);
  const location = { name: 'Inland', ...travel(TARIFA, 40, 0) };
  const { id } = await seller.publish({
    location,
    title: 'A "quoted" \\ Größe 🪁 }',
  });
  await (await server.signUp()).put(`/saves/${id}`);
  await seller.patch('/me', { displayName: 'New Name' });

  assert.deepEqual(
    (await visitor.get('/listings', { ...NEAR_TARIFA, radius: 25 })).items,
    [],
  );
  const { items } = await seller.get('/listings', NEAR_TARIFA);
  const [{ distanceKm, saveCount, owner }] = items;
  assert.deepEqual(
    [distanceKm, saveCount, owner.displayName],
    [40, 1, 'New Name'],
  );
  const opened = await visitor.get(`/listings/${id}`, NEAR_TARIFA);
  for (const [field, value] of Object.entries(items[0])) {
    assert.deepEqual(value, opened[field], field);
  }
  assert.deepEqual(Object.keys(items[0].location), [
    'name',
    'publicLat',
    'publicLng',
  ]);
});

test('45 equal listings are paged once each while new ones arrive', async t => {
  const { server, seller, visitor } = await start(t);
  server.clock.hold();
  const equal = [];
  while (equal.length < 45) {
    equal.push((await seller.publish()).id);
  }
  for (const sort of SORTS) {
    const seen = [];
    let cursor;
    do {
      const page = await visitor.get('/listings', {
        ...NEAR_TARIFA,
        sort,
        cursor,
      });
      seen.push(...idsOf(page.items));
      cursor = page.nextCursor;
      await seller.publish();
    } while (cursor);
    assert.equal(new Set(seen).size, seen.length, sort);
    assert.ok(
      equal.every(id => seen.includes(id)),
      sort,
    );
  }
});

test('a cursor by distance shows no distance', async t => {
  const { seller, visitor } = await start(t);
  for (let count = 0; count < 21; count += 1) {
    await seller.publish();
  }
  async function readableKey() {
    const { nextCursor } = await visitor.get('/listings', {
      lat: 36,
      lng: -5.5,
      sort: 'distance',
    });
    return JSON.parse(Buffer.from(nextCursor.split('.')[0], 'base64url'))[0];
  }
  assert.notEqual(await readableKey(), await readableKey());
});

test('prices follow a replaced rate table, and a limit is exact in its own currency', async t => {
  const { server, seller, visitor } = await start(t);
  const euros = await seller.publish({ price: 50000, currency: 'EUR' });
  const dollars = await seller.publish({ price: 70001, currency: 'USD' });
  const noBudget = await seller.publish({ type: 'wanted' });
  const found = async query =>
    idsOf((await visitor.get('/listings', { sort: 'price', ...query })).items);
  async function useRate(USD) {
    const RATES_FILE = join(server.env.DATA_DIR, 'rates.json');
    await writeFile(
      RATES_FILE,
      JSON.stringify({ date: '2026-10-01', perEuro: { USD } }),
    );
    await server.restart({ RATES_FILE });
  }

  await useRate(1.1);
  assert.deepEqual(await found(), idsOf([euros, dollars, noBudget]));
  assert.deepEqual(await found({ priceMax: 50000 }), [euros.id]);
  await useRate(2.3);
  assert.deepEqual(await found(), idsOf([dollars, euros, noBudget]));
  assert.deepEqual(await found({ priceMin: 40000 }), [euros.id]);
  assert.deepEqual(
    await found({ currency: 'USD', priceMin: 70001, priceMax: 70001 }),
    [dollars.id],
  );
  assert.deepEqual(await found({ currency: 'USD', priceMax: 70000 }), []);
});

test('of several starts with new rates, one rebuilds', async t => {
  const { server, seller, visitor } = await start(t);
  await seller.publish();
  const lines = [];
  const { ctx } = server;
  const starting = {
    ...ctx,
    rates: { perEuro: { ...ctx.rates.perEuro, USD: 9 } },
    log: { info: line => lines.push(line) },
  };
  await Promise.all([1, 2, 3].map(() => prepareSearch(starting)));
  assert.equal(lines.length, 1);
  assert.equal((await visitor.get('/listings', { q: 'kite' })).items.length, 1);
});

test('a dead end offers the three nearest places with matching gear', async t => {
  const { seller, visitor } = await start(t);
  const at = (lat, lng, fields) =>
    seller.publish({ location: { name: `${lat}`, lat, lng }, ...fields });
  await at(TARIFA.lat, TARIFA.lng);
  await at(TARIFA.lat, TARIFA.lng);
  await at(36.14, -5.45);
  await at(42.91, 3.03);
  await at(54.3, 8.64);
  await at(-33.81, 18.47);
  await at(39.47, -0.38, { category: 'bar' });

  const madrid = { lat: 40.42, lng: -3.7, category: 'kite' };
  const { byRadius, places } = await visitor.get('/listings/nearby', madrid);
  assert.deepEqual(byRadius, { 10: 0, 25: 0, 50: 0, 100: 0, 250: 0 });
  assert.deepEqual(
    places.map(({ count }) => count),
    [3, 1, 1],
  );
  assert.deepEqual(
    places.slice(1).map(place => place.countryCode),
    ['FR', 'DE'],
  );
  for (const { lat, lng, count } of places) {
    assert.equal(
      (await visitor.get('/listings', { ...madrid, lat, lng })).items.length,
      count,
    );
  }
  assert.deepEqual(
    (await visitor.get('/listings/nearby', NEAR_TARIFA)).places,
    [],
  );

  const busiest = (await visitor.get('/listings/nearby')).places;
  assert.deepEqual(
    busiest.map(({ count }) => count),
    [3, 1, 1, 1, 1],
  );
  assert.equal(busiest[0].countryCode, 'ES');
});

test('gear far from any town is offered at its public point', async t => {
  const { seller, visitor } = await start(t);
  const { location } = await seller.publish({
    location: { name: 'At sea', lat: -45, lng: -130 },
  });
  const [place] = (await visitor.get('/listings/nearby', NEAR_TARIFA)).places;
  assert.deepEqual(
    [place.lat, place.lng, place.count],
    [location.publicLat, location.publicLng, 1],
  );
});

test('brand counts join spellings, and keep a chosen brand among many', async t => {
  const { seller, visitor } = await start(t);
  const unknown = Array.from(
    { length: 65 },
    (_, index) => `Shed ${100 + index}`,
  );
  for (const brand of ['fone', 'F One', '__proto__', ...unknown]) {
    await seller.publish({ brand });
  }
  const { brand } = await visitor.get('/listings/facets', { brand: 'shed164' });
  assert.equal(Object.keys(brand).length, 61);
  assert.deepEqual([brand['F-One'], brand['Shed 164']], [2, 1]);
});

test('bad input is refused with its field named', async t => {
  const { seller, visitor } = await start(t);
  for (let count = 0; count < 21; count += 1) {
    await seller.publish();
  }
  const { nextCursor } = await visitor.get('/listings');
  const view = { west: 0, south: 0, east: 1, north: 1 };
  const cases = [
    ['priceMin', { priceMin: 5, priceMax: 4 }],
    ['sizeMax', { sizeMin: 10, sizeMax: 9 }],
    ['priceMax', { priceMax: '1e400' }],
    ['yearMin', { yearMin: 'new' }],
    ['category', { category: ['kite', 'car'] }],
    ['barIncluded', { barIncluded: 'maybe' }],
    ['currency', { currency: 'XXX' }],
    ['brand', { brand: Array(31).fill('Core') }],
    ['q', { q: 'x'.repeat(201) }],
    ['q', { q: 'a\0b' }],
    ['lng', { lat: 1 }],
    ['lat', { lat: 91, lng: 0 }],
    ['radius', { ...NEAR_TARIFA, radius: 251 }],
    ['radius', { ...NEAR_TARIFA, radius: 0 }],
    ['sort', { sort: 'distance' }],
    ['cursor', { cursor: `x${nextCursor}` }],
    ['cursor', { cursor: nextCursor, sort: 'price' }],
    ['east', { west: 0, south: 0, north: 1 }],
    ['only', { only: 'colour' }, '/facets'],
    ['south', { ...view, south: 2 }, '/map'],
    ['west', {}, '/map'],
    ['type', { type: 'swap' }, '/nearby'],
  ];
  for (const [field, query, path = ''] of cases) {
    const { status, body } = await visitor.call(
      'GET',
      withQuery(`/listings${path}`, query),
    );
    assert.deepEqual([status, body.code], [400, 'validation'], field);
    assert.match(body.fields[field], /^[A-Z].* /, field);
  }
});

test('extreme but valid input is answered', async t => {
  const { seller, visitor } = await start(t);
  await seller.publish();
  const count = async query =>
    (await visitor.get('/listings', query)).items.length;
  assert.equal(
    await count({ ...NEAR_TARIFA, radius: 1e-300, sort: 'distance' }),
    1,
  );
  assert.equal(
    await count({ currency: 'KWD', priceMax: Number.MAX_SAFE_INTEGER }),
    1,
  );
  assert.equal(await count({ sizeMin: 5e-324 }), 0);
  assert.equal(await count({ brand: '???' }), 0);
  assert.equal(await count({ west: 0, east: 0, south: 0, north: 0 }), 0);
});
