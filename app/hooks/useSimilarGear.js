import { readSize } from '../../rules/gear/readSize';
import { spanAround, wrapPoint } from '../device/mapCamera';
import { useListings } from './useListingSearch';

const NEARBY_KM = 100;
const SHOWN = 10;

// Bounds, not a centre: the centre stays the viewer's place, and so do the distances.
function boundsAround({ publicLat: lat, publicLng: lng }) {
  const { latSpan, lngSpan } = spanAround({ lat, radiusKm: NEARBY_KM });
  const [from, to] = [-0.5, 0.5].map(side =>
    wrapPoint({ lat: lat + side * latSpan, lng: lng + side * lngSpan }),
  );
  return { west: from.lng, south: from.lat, east: to.lng, north: to.lat };
}

/** Gear for sale around a listing: first of its size, then of its brand. With neither, of its kind. */
export function useSimilarGear({ id, category, size, brand, ...listing }) {
  const band = readSize(category, size)?.band;
  const nearby = {
    ...boundsAround(listing.location),
    type: ['sell'],
    category: [category],
  };
  const bySize = useListings(
    { ...nearby, sizeBand: band && [band] },
    { enabled: Boolean(band) },
  );
  const byName = useListings(
    brand
      ? { ...nearby, brand: [brand] }
      : { ...nearby, subtype: listing.subtype && [listing.subtype] },
    { enabled: Boolean(brand || !band) },
  );
  // A query that is switched off still gives what another screen loaded under its key.
  const found = [
    ...(band ? bySize.items : []),
    ...(brand || !band ? byName.items : []),
  ];
  return [...new Map(found.map(item => [item.id, item])).values()]
    .filter(item => item.id !== id)
    .slice(0, SHOWN);
}
