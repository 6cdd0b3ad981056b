import { haversineKm } from '../../rules/geo.js';
import { foldedWords } from '../../rules/text.js';
import { createAreaReader } from './areas.js';
import { createNames } from './names.js';

const MAX_RESULTS = 10;
const MAX_CHARACTERS = 100;
const MAX_WORDS = 9;

// Scores are explained in docs/places.md.
const CONVINCING_SCORE = 70;
const NEARBY_POINTS = 30;
const NEARBY_FADES_AT_KM = 5000;
const POINTS_LOST_TO_SPLIT = 25;
const POINTS_LOST_OUTSIDE_AREA = 100;
const POINTS_LOST_TO_FILLER = 30;

// What riders add to a name, though it is no part of it.
const FILLER_WORDS = new Set(
  `kite kiting kitesurf kitesurfing kitesurfen kitespot kitebeach wing spot near the
  beach strand playa praia plage spiaggia bay lagoon laguna lagoa lagune
  island islands isle insel isla ilha ile isola lake lago lac
  airport flughafen bei in on of de del do da di`.split(/\s+/),
);

const lower = (places, points) =>
  places.map(place => ({ ...place, score: place.score - points }));

const isConvincing = places =>
  places.some(place => place.score >= CONVINCING_SCORE);

function nearbyPoints(place, favoured) {
  const fade =
    Math.log1p(haversineKm(place, favoured) / 10) /
    Math.log1p(NEARBY_FADES_AT_KM / 10);
  return NEARBY_POINTS * Math.max(0, 1 - fade);
}

function rank(places, favoured) {
  const best = new Map();
  for (const place of places) {
    if (favoured) place.score += nearbyPoints(place, favoured);
    if (!(best.get(place.id)?.score >= place.score)) best.set(place.id, place);
  }
  return [...best.values()]
    .sort((a, b) => b.score - a.score || a.id - b.id)
    .slice(0, MAX_RESULTS);
}

export function createSearch(db) {
  const names = createNames(db);
  const readArea = createAreaReader(db, names);

  /** Every way to read the words as a name followed by where it is. */
  function splits(words) {
    return words.slice(1).map((_, index) => ({
      name: words.slice(0, index + 1),
      fit: readArea(words.slice(index + 1)),
    }));
  }

  function inArea(places, fit) {
    return places.flatMap(place => {
      const share = fit(place);
      const lost =
        POINTS_LOST_TO_SPLIT + (1 - share) * POINTS_LOST_OUTSIDE_AREA;
      return share > 0 ? lower([place], lost) : [];
    });
  }

  function readAsTyped(words, readings) {
    return [
      ...names.whole(words),
      ...names.highlights(words),
      ...names.starting(words),
      ...readings.flatMap(({ name, fit }) => inArea(names.whole(name), fit)),
    ];
  }

  function readLoosely(words, readings) {
    return [
      ...names.mistyped(words),
      ...readings.flatMap(({ name, fit }) =>
        inArea([...names.starting(name), ...names.mistyped(name)], fit),
      ),
    ];
  }

  function read(words) {
    const readings = splits(words).filter(({ fit }) => fit);
    const found = readAsTyped(words, readings);
    return isConvincing(found)
      ? found
      : [...found, ...readLoosely(words, readings)];
  }

  /** The longest run of leading words that is a name, whatever follows it. */
  function readLeadingName(words) {
    for (let end = words.length - 1; end > 0; end -= 1) {
      const places = names.whole(words.slice(0, end));
      if (places.length > 0) return lower(places, POINTS_LOST_OUTSIDE_AREA);
    }
    return [];
  }

  return function search(query, favoured) {
    const words = foldedWords(query.trim().slice(0, MAX_CHARACTERS)).slice(
      0,
      MAX_WORDS,
    );
    if (words.length === 0) return [];

    const found = read(words);
    const bare = words.filter(word => !FILLER_WORDS.has(word));
    if (!isConvincing(found) && bare.length > 0 && bare.length < words.length) {
      found.push(...lower(read(bare), POINTS_LOST_TO_FILLER));
    }
    if (!isConvincing(found)) found.push(...readLeadingName(words));
    return rank(found, favoured);
  };
}
