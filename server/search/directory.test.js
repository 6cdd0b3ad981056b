import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { haversineKm, RADII_KM, travel, wholeKm } from '../../rules/geo.js';
import { DAY } from '../../rules/limits.js';
import { startServer } from '../testing/harness.js';

let server;
before(async () => {
  server = await startServer();
});
after(() => server.close());

// Each test has a sea of its own.
const spot = (lat, lng) => ({ name: `Spot ${lat}`, lat, lng });
const away = (from, km, bearing = 90) => ({
  name: `${km} km out`,
  ...travel(from, km, bearing),
});
const around = ({ lat, lng }, more) => ({ lat, lng, ...more });
const namesOf = async (query, client = server.visitor) =>
  (await client.getAll('/users', query)).map(person => person.displayName);
const school = (displayName, homeSpot, kind = 'school') =>
  server.signUp({ displayName, kind, homeSpot });

test('businesses count from their base, and riders from their nearest listing', async () => {
  const centre = spot(10, -30);
  const base = away(centre, 5);
  const levante = await school('Levante', base);
  await levante.publish({ location: away(centre, 200) });
  await school('Far Shop', away(centre, 70), 'shop');
  await server.signUp({ displayName: 'Only Lives Here', homeSpot: centre });
  const ana = await server.signUp({ displayName: 'Ana', homeSpot: centre });
  await ana.publish({ location: away(centre, 40) });
  await ana.publish({ location: away(centre, 12.3), category: 'board' });
  await ana.publish({ location: away(centre, 30), type: 'wanted' });
  await ana.put(`/follows/${levante.id}`);

  const { items } = await ana.get('/users', around(centre));
  assert.deepEqual(
    items.map(row => [row.place, row.distanceKm, row.offers, row.following]),
    [
      [base, 5, { kite: 1 }, true],
      [{ name: '12.3 km out' }, 12, { kite: 1, board: 1 }, false],
    ],
  );
  assert.equal(items[1].wantedCount, 1);
  assert.doesNotMatch(JSON.stringify(items[1]), /lat|lng|email|home/);
  const wide = around(centre, { radius: 100 });
  assert.deepEqual(await namesOf({ ...wide, kind: 'shop' }), ['Far Shop']);
  assert.deepEqual(await namesOf({ ...wide, kind: ['rider', 'school'] }), [
    'Levante',
    'Ana',
  ]);
});

test('a name is found whatever its case, accents or word order', async () => {
  const centre = spot(20, -40);
  await school('Klitmøller Surf-Skole', centre);
  await school('Ecole 100% Kite', centre);
  const jose = await server.signUp({ displayName: 'José Weiß' });
  await jose.publish({ location: centre });
  const cases = {
    ' SKOLE klitmoller ': ['Klitmøller Surf-Skole'],
    école: ['Ecole 100% Kite'],
    'jose weiss': ['José Weiß'],
    'jose surf': [],
    'k_t e%e z': [],
  };
  for (const [q, expected] of Object.entries(cases)) {
    assert.deepEqual(await namesOf(around(centre, { q })), expected, q);
    assert.deepEqual(await namesOf({ q }), expected, `${q}, worldwide`);
  }
});

test('a new name is found at once, also among a thousand namesakes', async () => {
  const centre = spot(25, -45);
  const rider = await server.signUp({ displayName: 'Before' });
  await rider.publish({ location: away(centre, 20) });
  await school('Müller Kites', away(centre, 30));
  await school('Other Kites', centre);
  assert.deepEqual(await namesOf(around(centre, { q: 'before' })), ['Before']);
  await rider.patch('/me', { displayName: 'Jan Müller' });
  assert.deepEqual(await namesOf(around(centre, { q: 'before' })), []);

  const expected = ['Jan Müller', 'Müller Kites'];
  assert.deepEqual(await namesOf(around(centre, { q: 'muller' })), expected);
  const namesakes = Array.from({ length: 1001 }, (_, index) => ({
    id: index + 1,
    auth_id: `namesake ${index}`,
    display_name: 'Müller',
    created_at: 0,
  }));
  await server.ctx.db.insertInto('users').values(namesakes).execute();
  assert.deepEqual(await namesOf(around(centre, { q: 'muller' })), expected);
  assert.deepEqual((await namesOf({ q: 'muller' })).sort(), expected);
});

test('pages agree with brute force across the antimeridian and at a pole', async () => {
  const centres = [spot(-17, 179.99), spot(89.9, 0)];
  const people = [];
  const offsets = fc.tuple(fc.nat(13), fc.nat(359));
  for (const [index, [step, bearing]] of fc
    .sample(offsets, { seed: 4, numRuns: 110 })
    .entries()) {
    const place = away(centres[index % 2], 0.21 * 1.75 ** step, bearing);
    const isRider = index % 3 > 0;
    const user = await (isRider ? server.signUp() : school('Base', place));
    if (isRider) {
      await user.publish({ type: 'wanted', location: place });
    }
    people.push({ id: user.id, place, isRider });
  }

  for (const centre of centres) {
    for (const radius of RADII_KM) {
      const expected = people
        .map(person => ({ ...person, km: haversineKm(centre, person.place) }))
        .filter(({ km }) => km <= radius)
        .map(person => ({ ...person, km: wholeKm(person.km) }))
        .sort((a, b) => a.km - b.km || a.isRider - b.isRider || a.id - b.id);
      const query = around(centre, { radius });
      const found = await server.visitor.getAll('/users', query);
      assert.deepEqual(
        found.map(({ id, distanceKm }) => [id, distanceKm]),
        expected.map(({ id, km }) => [id, km]),
      );
    }
  }

  const { nextCursor } = await server.visitor.get('/users', around(centres[0]));
  const position = JSON.parse(
    Buffer.from(nextCursor.split('.')[0], 'base64url'),
  );
  assert.ok(position.every(Number.isInteger));
  const worldwide = (await server.visitor.getAll('/users')).map(({ id }) => id);
  assert.equal(new Set(worldwide).size, worldwide.length);
  assert.ok(people.every(({ id }) => worldwide.includes(id)));
});

test('the map shows schools and shops only, and a block hides both ways', async () => {
  const view = { west: 179, east: -179, south: 39, north: 41 };
  const east = await school('East', spot(40, 179.9));
  const west = await school('West', spot(40, -179.9), 'shop');
  await school('Outside', spot(40, 178));
  const rider = await server.signUp({ homeSpot: spot(40, 179.9) });
  await rider.publish({ location: spot(40, 179.9) });
  const mapped = async client =>
    (await client.get('/users/map', view)).items.map(pin => pin.displayName);
  assert.deepEqual((await mapped(server.visitor)).sort(), ['East', 'West']);

  await east.put(`/blocks/${west.id}`);
  assert.deepEqual(await mapped(east), ['East']);
  assert.deepEqual(await mapped(west), ['West']);
  const businesses = around(spot(40, 180), { kind: ['school', 'shop'] });
  assert.deepEqual(await namesOf(businesses, west), ['West']);
});

test('bad queries are refused by name', async () => {
  for (const [path, field] of [
    ['/users?lat=10', 'lng'],
    ['/users?lat=1&lng=1&radius=251', 'radius'],
    ['/users?kind=club', 'kind'],
    ['/users?cursor=made.up', 'cursor'],
    ['/users/map?west=0&east=1&south=2&north=1', 'south'],
  ]) {
    const { body } = await server.visitor.call('GET', path);
    assert.deepEqual(Object.keys(body.fields), [field]);
  }
});

test('a rider is listed only while a listing is active', async () => {
  const centre = spot(30, -50);
  const rider = await server.signUp({ displayName: 'Passing Through' });
  const { id } = await rider.publish({ location: centre });
  const isListed = async () => [
    (await namesOf(around(centre))).length,
    (await namesOf({ q: 'passing' })).length,
  ];
  await rider.patch(`/listings/${id}`, { status: 'paused' });
  assert.deepEqual(await isListed(), [0, 0]);
  await rider.patch(`/listings/${id}`, { status: 'active' });
  assert.deepEqual(await isListed(), [1, 1]);
  server.clock.advance(61 * DAY);
  assert.deepEqual(await isListed(), [0, 0]);
});
