import { distance } from 'fastest-levenshtein';
import {
  BRANDS_BY_KEY,
  MODELS,
  brandKey,
  currentBrand,
  modelKey,
} from '../../rules/gear/brandLookup.js';
import { readLetterSize } from '../../rules/gear/letterSizes.js';
import { KINDS_BY_KEY } from '../../rules/gear/titleNames.js';
import { foldedWords } from '../../rules/text.js';
import {
  bareSizesOf,
  forEachPhrase,
  letterSizeWord,
  nameWordOf,
  readWords,
} from './words.js';

const SHORTEST_SLIP = 4;
const SHORTEST_DOUBLE_SLIP = 8;

const NAMES = new Set([
  ...BRANDS_BY_KEY.keys(),
  ...MODELS.flatMap(({ key, model }) => [key, ...foldedWords(model)]),
]);

function termOf({ text, sizes, isUnspaced }) {
  if (sizes) {
    return { words: [...sizes] };
  }
  // A number is whole: "9" must not find "95".
  if (/^[\d.]+$/.test(text)) {
    return { words: [text, ...bareSizesOf(text)] };
  }
  const letter = readLetterSize(text);
  const words = letter ? [letterSizeWord(letter)] : [];
  const isWhole = !isUnspaced && (letter || text.length === 1);
  return isWhole ? { words: [text, ...words] } : { prefix: text, words };
}

/** The brands that make the models in a query today, such as Duotone for "north rebel". */
function makersNamed(brand, words) {
  const texts = words.map(word => word.text ?? '');
  return texts.map((_, start) =>
    brandKey(currentBrand(brand, texts.slice(start, start + 2).join(' '))),
  );
}

function meaningsOf(key, words) {
  const kind = KINDS_BY_KEY.get(key);
  return [
    nameWordOf(key),
    kind && modelKey(kind.subtype ?? kind.category),
    ...(BRANDS_BY_KEY.has(key) ? makersNamed(key, words) : []),
  ].filter(Boolean);
}

/**
 * The terms that must all match, as `{prefix?, words}`. A listing matches a term
 * if it has one of its `words`, or a word that starts with its `prefix`.
 */
export function readQuery(query) {
  const words = readWords(query).filter(word => !word.isTail);
  const terms = words.map(termOf);
  forEachPhrase(words, (key, start, end) => {
    const meanings = meaningsOf(key, words);
    terms.slice(start, end).forEach(term => term.words.push(...meanings));
  });
  const tidied = terms.map(({ prefix, words: all }) => ({
    prefix,
    words: [...new Set(all)].filter(
      word => !prefix || !word.startsWith(prefix),
    ),
  }));
  return [
    ...new Map(tidied.map(term => [JSON.stringify(term), term])).values(),
  ];
}

const lettersOf = word => [...word].sort().join('');

// Two letters swapped are one slip of the thumb.
function slipsBetween(typed, name) {
  const edits = distance(typed, name);
  return edits === 2 && lettersOf(typed) === lettersOf(name) ? 1 : edits;
}

/** The brand and model words that a mistyped word is nearest to. A known name is no slip. */
export function correctionsOf(typed) {
  if (typed.length < SHORTEST_SLIP || NAMES.has(typed)) {
    return [];
  }
  const most = typed.length < SHORTEST_DOUBLE_SLIP ? 1 : 2;
  const near = [...NAMES]
    .filter(name => Math.abs(name.length - typed.length) <= most)
    .map(name => ({ name, slips: slipsBetween(typed, name) }));
  const fewest = Math.min(most, ...near.map(({ slips }) => slips));
  return near
    .filter(({ slips }) => slips === fewest)
    .map(({ name }) => nameWordOf(name) ?? name);
}
