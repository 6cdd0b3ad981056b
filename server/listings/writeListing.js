import { randomInt } from 'node:crypto';
import { DEFAULT_WANTED_RADIUS_KM, drawPublicPoint } from '../../rules/geo.js';
import { termFrom } from '../../rules/listingStates.js';
import { currencyOfCountry } from '../../rules/money/currencies.js';
import { flag } from '../db/values.js';
import { enqueue } from '../jobs/queue.js';
import { attachUploads } from '../media/uploads.js';
import { syncListings } from '../search/sync.js';

const secureRandom = () => randomInt(2 ** 47) / 2 ** 47;

export const holderOf = listingId => `listing:${listingId}`;

export function termColumns({ clock }) {
  const { publishedAt, expiresAt } = termFrom(clock.now());
  return { published_at: publishedAt, expires_at: expiresAt };
}

/** The columns for valid listing fields, photos aside. `before` is the stored row of an edit. */
export function columnsFor(ctx, fields, before) {
  const { location } = fields;
  // Each new draw would narrow down the exact point, so only a move redraws it.
  const stays = before?.lat === location.lat && before?.lng === location.lng;
  const publicPoint = stays
    ? { lat: before.public_lat, lng: before.public_lng }
    : drawPublicPoint(location, secureRandom);
  return {
    type: fields.type,
    category: fields.category,
    subtype: fields.subtype ?? null,
    title: fields.title,
    description: fields.description ?? '',
    price: fields.price ?? null,
    currency:
      fields.currency ??
      currencyOfCountry(ctx.gazetteer.nearest(location).countryCode),
    negotiable: flag(fields.negotiable ?? false),
    brand: fields.brand ?? null,
    model: fields.model ?? null,
    size: fields.size ?? null,
    year: fields.year ?? null,
    condition: fields.condition ?? null,
    facts: JSON.stringify(fields.facts ?? {}),
    radius:
      fields.type === 'wanted'
        ? (fields.radius ?? DEFAULT_WANTED_RADIUS_KM)
        : null,
    place_name: location.name,
    lat: location.lat,
    lng: location.lng,
    public_lat: publicPoint.lat,
    public_lng: publicPoint.lng,
  };
}

/** Attaches the photos to the listing and returns the value of its `photos` column. */
export async function attachPhotos(tx, listing, photos = []) {
  const attached = await attachUploads(tx, {
    ownerId: listing.owner_id,
    holder: holderOf(listing.id),
    purpose: 'public',
    keys: photos.map(photo => photo.key),
    field: 'photos',
  });
  return JSON.stringify(attached);
}

/** The one way to change listings: it keeps search and Wanted matches in step. */
export async function writeListings(tx, ids, columns) {
  if (ids.length === 0) {
    return;
  }
  const rows = await tx.db
    .updateTable('listings')
    .set({ updated_at: tx.clock.now(), ...columns })
    .where('id', 'in', ids)
    .returning(['id', 'status', 'type'])
    .execute();
  await syncListings(tx, ids);
  for (const row of rows.filter(
    ({ status, type }) => status === 'active' && type === 'sell',
  )) {
    await enqueue(tx, 'tellMatches', { listingId: row.id });
  }
}
