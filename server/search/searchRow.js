import { brandKey, modelKey } from '../../rules/gear/brandLookup.js';
import { readSize } from '../../rules/gear/readSize.js';
import { toEuroCents } from '../../rules/money/convert.js';
import { toMicro } from './area.js';
import { NO_PRICE } from './conditions.js';
import { CELL, cellOf, REGION, vectorOf, WORLD } from './grid.js';
import { tileOf } from './tiles.js';
import { packTraits } from './traits.js';
import { wordsOfListing } from './words.js';

/** The row of `search_listings` for a row of `listings` with its owner's `kind`. */
export function searchRowOf(listing, rates) {
  const vector = vectorOf(listing);
  const size = readSize(listing.category, listing.size);
  return {
    id: listing.id,
    owner_id: listing.owner_id,
    published_at: listing.published_at,
    expires_at: listing.expires_at,
    ...vector,
    traits: packTraits({
      ...JSON.parse(listing.facts),
      type: listing.type,
      category: listing.category,
      subtype: listing.subtype,
      condition: listing.condition,
      sizeBand: size?.band,
      sellerKind: listing.kind,
      yearMin: listing.year,
    }),
    price:
      listing.price === null
        ? NO_PRICE
        : toEuroCents(listing.price, listing.currency, rates),
    size: size?.main ?? null,
    cell: cellOf(CELL, vector),
    region: cellOf(REGION, vector),
    world: cellOf(WORLD, vector),
    tile: tileOf(toMicro(listing.public_lat), toMicro(listing.public_lng)),
    public_lat: toMicro(listing.public_lat),
    public_lng: toMicro(listing.public_lng),
    brand: brandKey(listing.brand),
    model: modelKey(listing.model),
    words: ` ${wordsOfListing(listing).join(' ')} `,
  };
}

export const wordsIn = row => row.words.trim().split(' ');
