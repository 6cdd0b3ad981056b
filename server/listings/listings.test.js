import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { haversineKm } from '../../rules/geo.js';
import { DAY, HOUR } from '../../rules/limits.js';
import { TARIFA } from '../testing/client.js';
import { startServer } from '../testing/harness.js';

let server;
const times = (count, action) =>
  Promise.allSettled(Array.from({ length: count }, (_, n) => action(n)));
const fulfilled = results =>
  results
    .filter(result => result.status === 'fulfilled')
    .map(result => result.value);
const pathOf = listing => `/listings/${listing.id}`;

before(async () => {
  server = await startServer({
    MAX_POSTS_PER_DAY: '10',
    MAX_ACTIVE_LISTINGS: '12',
  });
});
after(() => server.close());

test('a published listing is active for 60 days, and only its owner gets the exact point', async () => {
  const owner = await server.signUp();
  const listing = await owner.publish({
    title: '  Core XR7 9 m²  ',
    currency: 'eur',
    facts: { barIncluded: 'yes' },
  });
  assert.equal(listing.status, 'active');
  assert.equal(listing.title, 'Core XR7 9 m²');
  assert.equal(
    Date.parse(listing.expiresAt) - Date.parse(listing.publishedAt),
    60 * DAY,
  );
  const { publicLat, publicLng, ...exact } = listing.location;
  assert.deepEqual(exact, TARIFA);
  assert.ok(haversineKm(TARIFA, { lat: publicLat, lng: publicLng }) <= 1);

  const seen = await server.visitor.get(pathOf(listing), {
    lat: TARIFA.lat + 0.36,
    lng: TARIFA.lng,
  });
  assert.deepEqual(seen.location, { name: 'Tarifa', publicLat, publicLng });
  assert.equal(seen.distanceKm, 40);
  assert.ok(!JSON.stringify(seen).includes(owner.email));
});

test('each broken rule is named under its field, and nothing is created', async () => {
  const owner = await server.signUp();
  const nextYear = new Date(server.clock.now()).getUTCFullYear() + 1;
  const cases = [
    { photos: [] },
    { price: 0 },
    { price: null },
    { price: 100_000_001 },
    { price: 1.5 },
    { condition: null },
    { title: ' abcd  ' },
    { title: 'x'.repeat(81) },
    { title: 'nul \0 byte' },
    { description: 'half a pair \ud83d' },
    { year: 1994 },
    { year: nextYear + 1 },
    { currency: 'XAU' },
    { category: 'constructor' },
    { subtype: 'twin_tip' },
    { facts: { fit: 'men' } },
    { location: { ...TARIFA, lat: 91 } },
  ];
  for (const fields of cases) {
    const [name] = Object.keys(fields);
    await assert.rejects(
      owner.publish(fields),
      new RegExp(`400 .*"fields":\\{"${name}":"[^"]+"\\}`),
    );
  }
  assert.deepEqual(await owner.getAll('/me/listings'), []);
  assert.equal(
    (await owner.publish({ year: nextYear, price: 100_000_000 })).year,
    nextYear,
  );
});

test("a Wanted listing needs no price or photo, and takes its country's currency", async () => {
  const owner = await server.signUp();
  const location = { name: 'Cumbuco', lat: -3.63, lng: -38.73 };
  const wanted = await owner.publish({
    type: 'wanted',
    category: 'foil',
    currency: undefined,
    location,
  });
  assert.deepEqual(
    [wanted.price, wanted.currency, wanted.radius, wanted.photos],
    [null, 'BRL', 100, []],
  );
  const { body } = await owner.call('PATCH', pathOf(wanted), { type: 'sell' });
  assert.deepEqual(Object.keys(body.fields), ['price', 'condition', 'photos']);
});

test('edits change only what is sent; the pin moves only with the place', async () => {
  const owner = await server.signUp();
  const listing = await owner.publish({
    brand: 'Core',
    subtype: 'inflatable',
    facts: { barIncluded: 'no', repairs: 'none' },
  });
  server.clock.advance(HOUR);
  let edited;
  for (let round = 1; round <= 50; round++) {
    edited = await owner.patch(pathOf(listing), {
      price: round,
      location: TARIFA,
    });
  }
  assert.deepEqual(edited, {
    ...listing,
    price: 50,
    updatedAt: edited.updatedAt,
  });
  const moved = await owner.patch(pathOf(listing), {
    location: { ...TARIFA, lat: 37 },
    category: 'wing',
  });
  assert.ok(Math.abs(moved.location.publicLat - 37) < 0.01);
  assert.deepEqual([moved.subtype, moved.facts], [null, { repairs: 'none' }]);
});

test('only the owner changes a listing, and others see it only while active or sold', async () => {
  const [owner, stranger] = await Promise.all([
    server.signUp(),
    server.signUp(),
  ]);
  const path = pathOf(await owner.publish());
  assert.equal(
    (await stranger.call('PATCH', path, { price: 1 })).body.code,
    'forbidden',
  );
  assert.equal((await stranger.call('DELETE', path)).body.code, 'forbidden');
  assert.equal(
    (await server.visitor.call('DELETE', path)).body.code,
    'unauthorized',
  );
  for (const [status, answer] of [
    ['paused', 404],
    ['active', 200],
    ['sold', 200],
    ['deleted', 404],
  ]) {
    await owner.patch(path, { status });
    assert.equal((await stranger.call('GET', path)).status, answer, status);
  }
});

test('a repeated clientId gets the first listing, in parallel and at the limit', async () => {
  const owner = await server.signUp();
  const copies = fulfilled(
    await times(8, () => owner.publish({ clientId: 'draft-1' })),
  );
  assert.equal(copies.length, 8);
  assert.equal(new Set(copies.map(listing => listing.id)).size, 1);
  await times(9, () => owner.publish());
  assert.equal((await owner.publish({ clientId: 'draft-1' })).id, copies[0].id);
  const other = await server.signUp();
  assert.notEqual(
    (await other.publish({ clientId: 'draft-1' })).id,
    copies[0].id,
  );
});

test('40 parallel posts stop at the daily limit, and deleting gives none back', async () => {
  const owner = await server.signUp();
  const posted = fulfilled(await times(40, () => owner.publish()));
  assert.equal(posted.length, 10);
  await owner.delete(pathOf(posted[0]));
  await assert.rejects(owner.publish(), /429.*"retryAt"/);
  const { postsLeft, retryAt } = await owner.get('/me/listings/summary');
  assert.equal(postsLeft, 0);
  server.clock.advance(Date.parse(retryAt) - server.clock.now());
  assert.equal((await owner.publish()).status, 'active');
});

test('posting, resuming and renewing all count toward the active limit', async () => {
  const owner = await server.signUp();
  const [paused] = fulfilled(await times(10, () => owner.publish()));
  await owner.patch(pathOf(paused), { status: 'paused' });
  server.clock.advance(DAY);
  assert.equal(fulfilled(await times(6, () => owner.publish())).length, 3);
  assert.equal(
    (await owner.call('PATCH', pathOf(paused), { status: 'active' })).body.code,
    'limit',
  );

  server.clock.advance(60 * DAY);
  assert.equal(
    (await owner.getAll('/me/listings', { status: 'expired' })).length,
    12,
  );
  await times(2, () => owner.publish());
  assert.deepEqual(await owner.post('/me/listings/renew'), {
    renewed: 10,
    left: 2,
  });
  assert.deepEqual((await owner.get('/me/listings/summary')).counts, {
    active: 12,
    paused: 1,
    sold: 0,
    expired: 2,
    hidden: 0,
  });
});

test('renewing moves a listing up; pausing and resuming do not', async () => {
  const owner = await server.signUp();
  const listing = await owner.publish();
  server.clock.advance(DAY);
  await owner.patch(pathOf(listing), { status: 'paused' });
  const resumed = await owner.patch(pathOf(listing), { status: 'active' });
  assert.deepEqual(
    [resumed.publishedAt, resumed.expiresAt],
    [listing.publishedAt, listing.expiresAt],
  );

  server.clock.advance(59 * DAY);
  assert.equal((await server.visitor.call('GET', pathOf(listing))).status, 404);
  await server.runJobs();
  assert.equal((await owner.get(pathOf(listing))).status, 'expired');
  const renewed = await owner.patch(pathOf(listing), { status: 'active' });
  assert.ok(Date.parse(renewed.expiresAt) > server.clock.now() + 59 * DAY);
  assert.ok(renewed.publishedAt > listing.expiresAt);
});

test('unreadable requests get a clear refusal', async () => {
  const owner = await server.signUp();
  const post = async body => {
    const headers = {
      'content-type': 'application/json',
      authorization: `Bearer ${owner.accessToken}`,
    };
    return (
      await fetch(`${server.url}/listings`, { method: 'POST', headers, body })
    ).json();
  };
  assert.equal((await post('{"title":')).code, 'validation');
  assert.equal((await post('')).code, 'validation');
  assert.equal(
    (await post(JSON.stringify({ title: 'x'.repeat(100_000) }))).code,
    'too_large',
  );
  assert.equal(
    (await owner.call('GET', '/listings/%E0%A4%A')).body.code,
    'validation',
  );
  assert.equal(
    (await owner.call('GET', '/listings/99999999999999999999')).body.code,
    'not_found',
  );
  assert.ok(
    (await owner.call('GET', '/me/listings?cursor=WzEsMV0.x')).body.fields
      .cursor,
  );
});
