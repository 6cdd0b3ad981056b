import assert from 'node:assert/strict';
import { COLOURS, PLACES } from './seller.js';

const WORLD = { west: -180, south: -85, east: 180, north: 85 };

const shown = (listings, fields = ['title', 'price', 'category']) =>
  listings
    .map(listing => ['id', ...fields].map(name => listing[name]).join(' '))
    .sort();

/** The feed, text search, facets and map must show exactly the active ones of `listings`. */
export async function checkSearch(visitor, listings) {
  const active = listings.filter(listing => listing.status === 'active');
  const finds = async (query, fits) =>
    assert.deepEqual(
      shown(await visitor.getAll('/listings', query)),
      shown(active.filter(fits)),
    );

  await finds({}, () => true);
  for (const { name, lat, lng } of PLACES) {
    await finds({ lat, lng, radius: 50 }, each => each.location.name === name);
  }
  for (const q of COLOURS) {
    await finds({ q }, each => each.title.includes(q));
  }

  const byCategory = {};
  for (const { category } of active) {
    byCategory[category] = (byCategory[category] ?? 0) + 1;
  }
  const facets = await visitor.get('/listings/facets');
  assert.equal(facets.total, active.length);
  assert.deepEqual(facets.category, byCategory);

  const { pins } = await visitor.get('/listings/map', WORLD);
  assert.deepEqual(shown(pins, ['price']), shown(active, ['price']));
}
