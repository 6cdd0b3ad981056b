import { haversineKm } from '../../rules/geo.js';
import { foldedWords } from '../../rules/text.js';
import { createAreaReader } from './areas.js';
import {
  isFiller,
  townsOfWater,
  trimmings,
  withoutFillers,
} from './fillers.js';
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
const POINTS_LOST_TO_AREA_FIRST = 30;
const POINTS_LOST_TO_FILLER = 30;
const POINTS_LOST_TO_UNKNOWN_START = 120;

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
  const { readArea, readLeadingArea } = createAreaReader(db, names);

  /** Every way to read the words as a name and where it is, in either order. */
  function splits(words) {
    return words
      .slice(1)
      .flatMap((_, index) => {
        const [head, tail] = [
          words.slice(0, index + 1),
          words.slice(index + 1),
        ];
        return [
          { name: head, fit: readArea(tail), lost: POINTS_LOST_TO_SPLIT },
          {
            name: tail,
            fit: readLeadingArea(head),
            lost: POINTS_LOST_TO_AREA_FIRST,
          },
        ];
      })
      .filter(({ fit }) => fit);
  }

  function inArea(places, fit) {
    return places.flatMap(place => {
      const share = fit(place);
      const lost = (1 - share) * POINTS_LOST_OUTSIDE_AREA;
      return share > 0 ? lower([place], lost) : [];
    });
  }

  const readWhole = (words, readings = splits(words)) => [
    ...names.whole(words),
    ...readings.flatMap(({ name, fit, lost }) =>
      lower(inArea(names.whole(name), fit), lost),
    ),
  ];

  function readLoosely(words, readings) {
    const near = ({ name, fit, lost }) =>
      inArea(
        [...lower(names.starting(name), lost), ...names.mistyped(name)],
        fit,
      );
    return [
      ...names.mistyped(words),
      ...readings.filter(({ name }) => !name.every(isFiller)).flatMap(near),
    ];
  }

  function read(words) {
    const readings = splits(words);
    const found = [
      ...readWhole(words, readings),
      ...names.highlights(words),
      ...names.starting(words),
    ];
    return isConvincing(found)
      ? found
      : [...found, ...readLoosely(words, readings)];
  }

  /** Of two readings that name equal places, the one that keeps more words wins. */
  function readWithoutFillers(words) {
    const bare = withoutFillers(words);
    if (bare.length === 0 || bare.length === words.length) return [];
    const cost = kept => POINTS_LOST_TO_FILLER - (kept.length - bare.length);
    return [
      ...lower(read(bare), cost(bare)),
      ...trimmings(words).flatMap(run => lower(names.whole(run), cost(run))),
    ];
  }

  const readAsWater = words =>
    lower(townsOfWater(words).flatMap(names.whole), POINTS_LOST_TO_FILLER);

  /** The longest run of leading words that is a name, whatever follows it. */
  function readLeadingName(words) {
    for (let end = words.length - 1; end > 0; end -= 1) {
      const name = words.slice(0, end);
      const places = name.every(isFiller) ? [] : names.whole(name);
      if (places.length > 0) return lower(places, POINTS_LOST_OUTSIDE_AREA);
    }
    return [];
  }

  /** An unlisted beach is often followed by its town: "skyway tampa". */
  function readTrailingName(words) {
    for (let start = 1; start < words.length; start += 1) {
      const name = words.slice(start);
      const places = name.every(isFiller) ? [] : readWhole(name);
      if (isConvincing(places))
        return lower(places, POINTS_LOST_TO_UNKNOWN_START);
    }
    return [];
  }

  const attempts = [
    read,
    readWithoutFillers,
    readAsWater,
    readLeadingName,
    readTrailingName,
  ];

  return function search(query, favoured) {
    const words = foldedWords(query.trim().slice(0, MAX_CHARACTERS)).slice(
      0,
      MAX_WORDS,
    );
    if (words.length === 0) return [];

    const found = [];
    for (const attempt of attempts) {
      if (!isConvincing(found)) found.push(...attempt(words));
    }
    return rank(found, favoured);
  };
}
