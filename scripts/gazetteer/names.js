import { foldedWords } from '../../rules/text.js';
import { isFiller } from '../../server/places/fillers.js';
import { keysOfWords } from '../../server/places/keys.js';

// Scores are explained in docs/places.md.
const SPOT_NAME = { whole: 135, part: 58 };
const SPOT_ALIAS = { whole: 128, part: 52 };
const SPOT_PART = { whole: 88, part: 44 };
const CAPITAL_POINTS = 5;
const NEAR_SPOT_POINTS = 5;

const MIN_POPULATION_FOR_ENDINGS = 20_000;
const MIN_POPULATION_FOR_SLIPS = 1000;
const MIN_POPULATION_FOR_ALIAS_SLIPS = 100_000;
const SHORTEST_ENDING = 4;

const AIRPORT_CODE = /^[A-Z]{3}$/;
const ARTICLE = /^(el|la|le|les|los|las|l|al|de|den|the|bad|ostseebad)$/;
// "Egmond aan Zee" and "Berck-sur-Mer" go by their first part.
const ADDITION =
  /[ -](aan|am|an der|auf|im|in|sur|les|en|on|upon|by|de la|del|di|do|da)[ -].*|[ -](Bad|Plage|Beach|Strand)$/;
const SPELLED_OUT = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

function townScores({ population, isCapital, isNearSpot }) {
  const size = Math.round(
    10 * Math.log10(population + 100) +
      (isCapital ? CAPITAL_POINTS : 0) +
      (isNearSpot ? NEAR_SPOT_POINTS : 0),
  );
  return {
    name: { whole: size + 55, part: size },
    alias: { whole: Math.round(size * 1.7), part: size - 14 },
    hint: { whole: size + 5, part: size - 18 },
  };
}

/** The keys of a name, also with its umlauts spelled out. */
export function keysOfName(name) {
  const lower = name.toLowerCase();
  const spelledOut = lower.replace(/[äöüøå]/g, letter => SPELLED_OUT[letter]);
  const keys = keysOfWords(foldedWords(lower));
  if (spelledOut !== lower) keys.push(...keysOfWords(foldedWords(spelledOut)));
  return keys.filter(Boolean);
}

/** "Rio de Janeiro" is also found by "Janeiro", and any "El Cotillo" by "Cotillo". */
function endings(name, isWellKnown) {
  const words = foldedWords(name);
  const count = isWellKnown ? words.length - 1 : Number(ARTICLE.test(words[0]));
  return Array.from({ length: count }, (_, index) =>
    words.slice(index + 1).join(''),
  ).filter(key => key.length >= SHORTEST_ENDING && !isFiller(key));
}

function* townNames(town) {
  const scores = townScores(town);
  const { name, population } = town;
  yield [
    keysOfName(name),
    scores.name,
    town.isNearSpot || population >= MIN_POPULATION_FOR_SLIPS,
  ];
  yield [
    endings(name, population >= MIN_POPULATION_FOR_ENDINGS),
    scores.hint,
    false,
  ];
  if (ADDITION.test(name)) {
    yield [keysOfName(name.replace(ADDITION, '')), scores.alias, false];
  }
  for (const alias of town.aliases) {
    yield AIRPORT_CODE.test(alias)
      ? [keysOfName(alias), scores.hint, false]
      : [
          keysOfName(alias),
          scores.alias,
          population >= MIN_POPULATION_FOR_ALIAS_SLIPS,
        ];
  }
}

function* spotNames(spot) {
  yield [keysOfName(spot.name), SPOT_NAME, true];
  yield [spot.aliases.flatMap(keysOfName), SPOT_ALIAS, true];
  yield [keysOfName(spot.name.replace(ADDITION, '')), SPOT_PART, true];
  yield [endings(spot.name, true), SPOT_PART, true];
  for (const town of spot.twins) yield* townNames(town);
}

/** Each key that finds a place, with its scores and whether a slip in it is forgiven. */
export function namesOf(place) {
  if (place.isTwin) return [];
  const best = new Map();
  const groups = place.kind === 'town' ? townNames(place) : spotNames(place);
  for (const [keys, { whole, part }, forgivesSlips] of groups) {
    for (const key of keys) {
      if (!(best.get(key)?.whole >= whole)) {
        best.set(key, { key, whole, part, forgivesSlips });
      }
    }
  }
  return [...best.values()];
}
