import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { TARIFA } from '../../server/testing/client.js';

export const COLOURS = ['crimson', 'turquoise', 'lavender', 'charcoal'];
export const PLACES = [TARIFA, { name: 'Cape Town', lat: -33.9, lng: 18.42 }];
const CATEGORIES = ['kite', 'wing', 'bar'];
const MOST_LISTINGS = 15;

const summaryOf = listing => ({
  title: listing.title,
  price: listing.price,
  category: listing.category,
  place: listing.location.name,
  status: listing.status,
  photos: listing.photos.map(photo => photo.key),
});

/**
 * A rider who posts, edits, pauses and deletes. `nextWrite` gives a write that may
 * be sent any number of times, and `check` holds the server to all it acknowledged.
 */
export function createSeller(client, chance) {
  const acknowledged = new Map();
  const unusedPhotos = [];
  // The write whose answer has not come: `{id?, summary}`, with no summary for a deletion.
  let unanswered;

  const inventFields = () => ({
    title: `Fine ${chance.pick(COLOURS)} gear`,
    price: chance.between(100, 900) * 100,
    category: chance.pick(CATEGORIES),
    location: chance.pick(PLACES),
  });

  const upload = () => async () => {
    unusedPhotos.push(await client.upload());
  };

  function post() {
    const photos = [unusedPhotos.pop()];
    const fields = { ...inventFields(), photos, clientId: randomUUID() };
    const summary = summaryOf({ ...fields, status: 'active' });
    return async () => {
      unanswered = { summary };
      acknowledged.set((await client.publish(fields)).id, summary);
      unanswered = null;
    };
  }

  function change(id, summary, send) {
    return async () => {
      unanswered = { id, summary };
      await send(`/listings/${id}`);
      if (summary) {
        acknowledged.set(id, summary);
      } else {
        acknowledged.delete(id);
      }
      unanswered = null;
    };
  }

  function edit(id) {
    const fields = inventFields();
    const { location, ...plain } = fields;
    const summary = { ...acknowledged.get(id), ...plain, place: location.name };
    return change(id, summary, path => client.patch(path, fields));
  }

  function pauseOrResume(id) {
    const before = acknowledged.get(id);
    const status = before.status === 'active' ? 'paused' : 'active';
    return change(id, { ...before, status }, path =>
      client.patch(path, { status }),
    );
  }

  const remove = id => change(id, undefined, client.delete);

  function withUnanswered(stored) {
    const id =
      unanswered.id ?? [...stored.keys()].find(key => !acknowledged.has(key));
    const entries = new Map(acknowledged).set(id, unanswered.summary);
    return new Map([...entries].filter(([, summary]) => summary));
  }

  return {
    counts: 'listingWrites',

    nextWrite() {
      const grow = unusedPhotos.length > 0 ? post : upload;
      const ids = [...acknowledged.keys()];
      if (ids.length === 0) {
        return grow();
      }
      const resize = ids.length < MOST_LISTINGS ? grow : remove;
      const kinds = [resize, resize, resize, edit, edit, pauseOrResume];
      return chance.pick(kinds)(chance.pick(ids));
    },

    /** Returns the rider's `listings`, and whether the unanswered write had `landed`. */
    async check() {
      const listings = await client.getAll('/me/listings');
      const stored = new Map(listings.map(each => [each.id, summaryOf(each)]));
      const landed = !isDeepStrictEqual(stored, acknowledged);
      assert.deepEqual(
        stored,
        landed && unanswered ? withUnanswered(stored) : acknowledged,
      );
      const photos = listings.flatMap(listing => listing.photos);
      for (const { url } of [...photos, ...unusedPhotos]) {
        await client.get(url);
      }
      return { listings, landed };
    },
  };
}
