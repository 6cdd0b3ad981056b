import { DEFAULT_RADIUS_KM, RADII_KM } from '../../rules/geo';
import { foldedWords } from '../../rules/text';
import { changeFilters } from '../context/filtersStore';
import { splitSearch } from '../utils/readSearch';
import { useNearby } from './useListingSearch';
import { usePlaceResults } from './usePlaceSearch';

const SHORTEST_NAME = 3;

const isSameName = (a, b) => String(foldedWords(a)) === String(foldedWords(b));

/**
 * For words such as "9m kite brazil": `{place, filters, radius, count}`, the search without the
 * place's name and the smallest radius at which it finds gear there. Otherwise null.
 */
export function usePlaceInSearch(search) {
  const { gear, rest } = splitSearch(search.q);
  const results = usePlaceResults(rest.length < SHORTEST_NAME ? '' : rest);
  const place = results.isSettled ? results.places[0] : undefined;
  const filters = changeFilters(search, { q: gear });
  const { data } = useNearby(
    { ...filters, lat: place?.lat, lng: place?.lng },
    { enabled: Boolean(place) },
  );
  if (!place || !data) {
    return null;
  }
  const radius =
    RADII_KM.find(km => km >= DEFAULT_RADIUS_KM && data.byRadius[km] > 0) ??
    DEFAULT_RADIUS_KM;
  const count = data.byRadius[radius];
  // Most words resemble some village, so a place with no gear must be named in full.
  const isMeant =
    count > 0 ||
    [place.name, place.country].some(name => name && isSameName(name, rest));
  return isMeant ? { place, filters, radius, count } : null;
}
