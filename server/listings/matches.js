import { sql } from 'kysely';
import { brandKey, currentBrand } from '../../rules/gear/brandLookup.js';
import { RENAMES } from '../../rules/gear/brands.js';
import { nearRanges } from '../../rules/gear/readSize.js';
import {
  EARTH_RADIUS_KM,
  MAX_RADIUS_KM,
  toUnitVector,
} from '../../rules/geo.js';
import { PAGE_SIZE } from '../../rules/limits.js';
import { statusAt } from '../../rules/listingStates.js';
import { fits } from '../../rules/matches.js';
import { toEuroCents } from '../../rules/money/convert.js';
import { cutPage, readCursor } from '../db/paging.js';
import { idsHiddenFrom } from '../people/blocks.js';
import { postedFieldsOf } from '../search/card.js';
import { activeWithin } from '../search/within.js';
import { selectListings } from './presentListing.js';

const BATCH_SIZE = 60;
// Covers rounding between currencies.
const PRICE_SLACK = 1.01;

/** Every name under which the maker's gear may be posted. */
function makerNames({ brand, model }) {
  const maker = currentBrand(brand, model);
  return [
    maker,
    ...RENAMES.filter(({ to }) => to === maker).map(({ from }) => from),
  ];
}

// The two queries only narrow the field, generously; `fits` decides.

function likelyOffers(ctx, wanted) {
  const [range, ...otherRanges] = nearRanges(wanted.category, wanted.size);
  return activeWithin(ctx, wanted.location, wanted.radius, {
    type: ['sell'],
    category: [wanted.category],
    brand: wanted.brand ? makerNames(wanted) : undefined,
  })
    .$if(wanted.price !== null, query =>
      query.where(
        's.price',
        '<=',
        toEuroCents(wanted.price + 1, wanted.currency, ctx.rates) * PRICE_SLACK,
      ),
    )
    .$if(range?.measure === 'main' && otherRanges.length === 0, query =>
      query.where(is => is.between('s.size', range.min, range.max)),
    );
}

function likelyWishes(ctx, offer) {
  const { x, y, z } = toUnitVector(offer.location);
  const chordSquared = sql`(x - ${x}) * (x - ${x}) + (y - ${y}) * (y - ${y}) + (z - ${z}) * (z - ${z})`;
  return activeWithin(ctx, offer.location, MAX_RADIUS_KM, {
    type: ['wanted'],
    category: [offer.category],
  })
    .innerJoin('listings', 'listings.id', 's.id')
    .where('s.brand', 'in', ['', ...makerNames(offer).map(brandKey)])
    .where(is =>
      is('listings.price', 'is', null).or(
        's.price',
        '>=',
        toEuroCents(offer.price, offer.currency, ctx.rates) / PRICE_SLACK,
      ),
    )
    .where(
      sql`(${chordSquared}) * ${EARTH_RADIUS_KM ** 2} <= listings.radius * listings.radius`,
    );
}

/** Yields the rows that fit a listing's row, newest first: offers for a Wanted one, and the reverse. */
export async function* matchesOf(
  ctx,
  row,
  { viewerId = row.owner_id, after } = {},
) {
  if (
    statusAt(row.status, row.expires_at, ctx.clock.now()) !== 'active' ||
    row.user_status !== 'active'
  ) {
    return;
  }
  const listing = postedFieldsOf(row);
  const isWanted = row.type === 'wanted';
  const hiddenIds = [row.owner_id];
  for (const userId of new Set([row.owner_id, viewerId])) {
    hiddenIds.push(...(await idsHiddenFrom(ctx, userId)));
  }
  const likely = (isWanted ? likelyOffers : likelyWishes)(ctx, listing)
    .select('s.id')
    .where('s.owner_id', 'not in', hiddenIds)
    .orderBy('s.published_at', 'desc')
    .orderBy('s.id', 'desc')
    .limit(BATCH_SIZE);

  let position = after;
  do {
    const ids = position
      ? likely.where(sql`(s.published_at, s.id) < (${sql.join(position)})`)
      : likely;
    const batch = await selectListings(ctx)
      .where('listings.id', 'in', ids)
      .orderBy('listings.published_at', 'desc')
      .orderBy('listings.id', 'desc')
      .execute();
    for (const other of batch) {
      const fields = postedFieldsOf(other);
      if (
        isWanted
          ? fits(listing, fields, ctx.rates)
          : fits(fields, listing, ctx.rates)
      ) {
        yield other;
      }
    }
    position = batch.length === BATCH_SIZE && positionOf(batch.at(-1));
  } while (position);
}

const positionOf = row => [row.published_at, row.id];

export async function pageOfMatches(ctx, row, { viewerId, cursor }) {
  const rows = [];
  const after = cursor && readCursor(ctx, 'matches', cursor);
  for await (const match of matchesOf(ctx, row, { viewerId, after })) {
    if (rows.push(match) > PAGE_SIZE) {
      break;
    }
  }
  return cutPage(ctx, 'matches', rows, positionOf);
}
