import { haversineKm, wholeKm } from '../../rules/geo.js';
import { presentPerson } from '../accounts/presentUser.js';
import { isoTime } from '../db/values.js';
import { presentPhoto } from '../media/uploads.js';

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

/**
 * What every viewer gets of a listing's row with PERSON_COLUMNS. Search keeps
 * it as JSON, which spares building it for every page.
 */
export function cardOf(row) {
  const { photos, location, ...fields } = postedFieldsOf(row);
  return {
    id: String(row.id),
    ownerId: String(row.owner_id),
    status: row.status,
    ...fields,
    photos: photos.map((photo, order) => ({ ...presentPhoto(photo), order })),
    location: {
      name: location.name,
      publicLat: row.public_lat,
      publicLng: row.public_lng,
    },
    createdAt: isoTime(row.created_at),
    updatedAt: isoTime(row.updated_at),
    publishedAt: isoTime(row.published_at),
    expiresAt: isoTime(row.expires_at),
    saveCount: row.save_count,
    owner: presentPerson(row),
  };
}

export const distanceKmOf = (row, centre) =>
  centre?.lat === undefined ? undefined : wholeKm(haversineKm(centre, row));

/** JSON in plain ASCII: one wider character would make V8 widen the whole page. */
export const cardText = value =>
  JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
