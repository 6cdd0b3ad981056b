import { haversineKm } from '../../rules/geo';
import { foldedWords } from '../../rules/text';
import { api } from './api';

/*
 * PlaceSearch has two calls:
 *   search(query, {near, signal}) gives places, best first
 *   nearest(point) gives the place that names a point, or null
 */

const SAME_PLACE_KM = 10;

export const serverPlaceSearch = {
  async search(query, { near, signal } = {}) {
    const params = { q: query, lat: near?.lat, lng: near?.lng };
    return (await api.get('/places', params, { signal })).items;
  },
  nearest: ({ lat, lng }) => api.get('/places/nearest', { lat, lng }),
};

/** Those of `places` in whose name, region or country each typed word starts a word. */
export function placesNamed(places, query) {
  const typed = foldedWords(query);
  return places.filter(({ name, region, country }) => {
    const words = foldedWords([name, region, country].join(' '));
    return (
      typed.length > 0 &&
      typed.every(start => words.some(word => word.startsWith(start)))
    );
  });
}

/** The PlaceSearch over a given list, which needs no network. */
export const localPlaceSearch = places => ({
  search: async query => placesNamed(places, query),
  async nearest(point) {
    const away = place => haversineKm(place, point);
    const close = places.filter(place => away(place) <= SAME_PLACE_KM);
    return close.sort((a, b) => away(a) - away(b))[0] ?? null;
  },
});
