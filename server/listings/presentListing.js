import { haversineKm, wholeKm } from '../../rules/geo.js';
import { statusAt } from '../../rules/listingStates.js';
import { PERSON_COLUMNS, presentPerson } from '../accounts/presentUser.js';
import { isoTime } from '../db/values.js';
import { presentPhoto } from '../media/uploads.js';

/** Starts a query for the rows that `presentListing` takes. */
export const selectListings = ({ db }) =>
  db
    .selectFrom('listings')
    .innerJoin('users', 'users.id', 'listings.owner_id')
    .selectAll('listings')
    .select(PERSON_COLUMNS);

/** The fields that a poster fills in, as `listingSchema` names them. */
export const postedFieldsOf = row => ({
  type: row.type,
  category: row.category,
  subtype: row.subtype,
  title: row.title,
  description: row.description,
  price: row.price,
  currency: row.currency,
  negotiable: Boolean(row.negotiable),
  brand: row.brand,
  model: row.model,
  size: row.size,
  year: row.year,
  condition: row.condition,
  facts: JSON.parse(row.facts),
  photos: JSON.parse(row.photos),
  radius: row.radius,
  location: { name: row.place_name, lat: row.lat, lng: row.lng },
});

/** A listing as clients get it. Only its owner gets the exact point. */
export function presentListing(ctx, row, { viewerId, centre } = {}) {
  const { photos, location, ...fields } = postedFieldsOf(row);
  const isOwner = viewerId === row.owner_id;
  return {
    id: String(row.id),
    ownerId: String(row.owner_id),
    ...fields,
    photos: photos.map((photo, order) => ({ ...presentPhoto(photo), order })),
    location: {
      ...(isOwner ? location : { name: location.name }),
      publicLat: row.public_lat,
      publicLng: row.public_lng,
    },
    status: statusAt(row.status, row.expires_at, ctx.clock.now()),
    createdAt: isoTime(row.created_at),
    updatedAt: isoTime(row.updated_at),
    publishedAt: isoTime(row.published_at),
    expiresAt: isoTime(row.expires_at),
    saveCount: row.save_count,
    owner: presentPerson(row),
    distanceKm:
      centre?.lat === undefined
        ? undefined
        : wholeKm(haversineKm(centre, location)),
  };
}

/** A page from `pageNewestFirst` as the list that clients get. */
export const presentListingPage = (ctx, { rows, nextCursor }, view) => ({
  items: rows.map(row => presentListing(ctx, row, view)),
  nextCursor,
});
