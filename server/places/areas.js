import { haversineKm } from '../../rules/geo.js';
import { prefixRange } from './keys.js';

const LANDMARK_REACH_KM = 120;
// A village is too obscure to say where another place is.
const LANDMARK_MIN_SCORE = 85;
const MAX_LANDMARKS = 4;
const SHORTEST_PREFIX = 3;
const MAX_AREAS_PER_PREFIX = 60;

/**
 * Reads the words after a name ("spain", "cadiz andalucia", "fuerteventura") as
 * countries, regions and well-known places. Gives a function that tells how well
 * a place fits them, from 0 to 1, or null when the words name no such thing.
 */
export function createAreaReader(db, names) {
  const areas = db
    .prepare(
      `SELECT regions FROM areas WHERE key BETWEEN ? AND ? LIMIT ${MAX_AREAS_PER_PREFIX}`,
    )
    .pluck();

  function readOne(words, { unfinished }) {
    const key = words.join('');
    const exact = areas.all(key, key);
    const lists =
      exact.length === 0 && unfinished && key.length >= SHORTEST_PREFIX
        ? areas.all(...prefixRange(key))
        : exact;
    const regions = new Set(lists.flatMap(list => JSON.parse(list)));
    const landmarks = names
      .whole(words)
      .filter(place => place.score >= LANDMARK_MIN_SCORE)
      .sort((a, b) => b.score - a.score)
      .slice(0, MAX_LANDMARKS);
    if (regions.size === 0 && landmarks.length === 0) return null;

    // A country's or region's border is sharp, where a landmark's reach is not.
    return place => {
      if (regions.has(place.regionId)) return 1;
      const isNear = landmark =>
        haversineKm(landmark, place) < LANDMARK_REACH_KM;
      return landmarks.some(isNear) ? 0.8 : 0;
    };
  }

  return function readArea(words) {
    for (let end = words.length; end > 0; end -= 1) {
      const isLast = end === words.length;
      const first = readOne(words.slice(0, end), { unfinished: isLast });
      if (!first) continue;
      const rest = isLast ? null : readArea(words.slice(end));
      return rest ? place => first(place) * rest(place) : first;
    }
    return null;
  };
}
