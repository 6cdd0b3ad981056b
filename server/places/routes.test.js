import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../testing/harness.js';

test('visitors can search, name and label places', async t => {
  const { visitor, close } = await startServer();
  t.after(close);
  const [first] = (await visitor.get('/places', { q: 'tarfia' })).items;
  assert.deepEqual(
    [first.name, first.region, first.country],
    ['Tarifa', 'Andalusia', 'Spain'],
  );
  assert.equal(
    (await visitor.get('/places/nearest', { lat: 48.137, lng: 11.575 }))
      .countryCode,
    'DE',
  );

  const namesIn = async bounds =>
    (await visitor.get('/places/labels', bounds)).items.map(
      place => place.name,
    );
  assert.ok(
    (await namesIn({ west: -6, south: 35.8, east: -5, north: 36.4 })).includes(
      'Algeciras',
    ),
  );
  const across = await namesIn({
    west: 175,
    south: -23,
    east: -170,
    north: -12,
  });
  assert.ok(across.includes('Suva') && across.includes('Apia'));

  assert.ok(
    (await visitor.call('GET', `/places?q=${'a'.repeat(201)}`)).body.fields.q,
  );
  assert.ok(
    (await visitor.call('GET', '/places?q=hel&lat=54')).body.fields.lng,
  );
});

test('countries are named in the language asked for', async t => {
  const { url, close } = await startServer();
  t.after(close);
  const inGerman = async path => {
    const headers = { 'accept-language': 'de-AT' };
    return (await fetch(url + path, { headers })).json();
  };
  const { items } = await inGerman('/places?q=cumbuco');
  assert.equal(items[0].country, 'Brasilien');
  const nearest = await inGerman('/places/nearest?lat=36&lng=-5.6');
  assert.equal(nearest.country, 'Spanien');
});
