import { haversineKm } from '../../rules/geo.js';
import { isFiller } from './fillers.js';
import { prefixRange } from './keys.js';

const LANDMARK_REACH_KM = 120;
// A village is too obscure to say where another place is.
const LANDMARK_MIN_SCORE = 85;
const MAX_LANDMARKS = 4;
const WIDE_KINDS = new Set(['island', 'lake']);
// Above what one word of an island's or lake's name scores.
const WIDE_MIN_SCORE = 100;
const SHORTEST_PREFIX = 3;
// Shorter keys are codes, and also words of names: "de", "la", "al".
const SHORTEST_AREA_NAME = 4;
const MAX_AREAS_PER_PREFIX = 60;

const isNearAny = (landmarks, place) =>
  landmarks.some(landmark => haversineKm(landmark, place) < LANDMARK_REACH_KM);

const regionsIn = lists => new Set(lists.flatMap(list => JSON.parse(list)));

/**
 * Reads the words beside a name ("spain", "cadiz andalucia", "fuerteventura") as
 * countries, regions and well-known places. Each reader gives a function that tells how well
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
    const regions = regionsIn(lists);
    const landmarks = names
      .whole(words)
      .filter(place => place.score >= LANDMARK_MIN_SCORE)
      .sort((a, b) => b.score - a.score)
      .slice(0, MAX_LANDMARKS);
    if (regions.size === 0 && landmarks.length === 0) return null;

    // A country's or region's border is sharp, where a landmark's reach is not.
    return place => {
      if (regions.has(place.regionId)) return 1;
      return isNearAny(landmarks, place) ? 0.8 : 0;
    };
  }

  function readArea(words) {
    for (let end = words.length; end > 0; end -= 1) {
      const isLast = end === words.length;
      const first = readOne(words.slice(0, end), { unfinished: isLast });
      if (!first) continue;
      const rest = isLast ? null : readArea(words.slice(end));
      if (rest) return place => first(place) * rest(place);
      if (isLast || !words.slice(0, end).every(isFiller)) return first;
    }
    return null;
  }

  /** Only what holds other places comes before a name: "spain tarifa", "kos marmari". */
  function readLeadingArea(words) {
    const key = words.join('');
    const regions = regionsIn(
      key.length < SHORTEST_AREA_NAME ? [] : areas.all(key, key),
    );
    const wide = names
      .whole(words)
      .filter(
        ({ kind, score }) => WIDE_KINDS.has(kind) && score >= WIDE_MIN_SCORE,
      );
    if (regions.size === 0 && wide.length === 0) return null;
    return place =>
      Number(regions.has(place.regionId) || isNearAny(wide, place));
  }

  return { readArea, readLeadingArea };
}
