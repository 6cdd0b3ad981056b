import { LRUCache } from 'lru-cache';
import {
  BRANDS_BY_KEY,
  MODELS,
  brandKey,
  canonicalBrand,
  currentBrand,
  modelKey,
} from '../../rules/gear/brandLookup.js';
import { CATALOGUE } from '../../rules/gear/catalogue.js';
import { findMeasures } from '../../rules/gear/measures.js';
import { plainSizeText, readSize } from '../../rules/gear/readSize.js';
import { readTitle } from '../../rules/gear/readTitle.js';

// Listings and queries are cut into words by the same reader. A size with its
// unit becomes one word, such as "=m²=9", however it was spelled.

const LONGEST_WORD = 30;
const MOST_WORDS_IN_NAME = 4;

const UNSPACED = String.raw`\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;
const LETTER = String.raw`[[\p{L}\p{N}\p{M}]--[${UNSPACED}]]`;
const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const UNIT = String.raw`(?!\d)${LETTER}{1,7}`;
const TOKEN = new RegExp(
  [
    String.raw`(?<unspaced>[[${UNSPACED}]&&[\p{L}\p{N}\p{M}]]+)`,
    String.raw`(?<number>${NUMBER}(?:(?: ?x ?|['\/])${NUMBER}){0,2})(?<unit>['"]|(?: ?${UNIT})?(?!${LETTER}))`,
    `${LETTER}+`,
  ].join('|'),
  'gv',
);
const PARTS = new RegExp(String.raw`${NUMBER}${LETTER}*|${LETTER}+`, 'gv');

const MODEL_KEYS = new Set(MODELS.map(model => model.key));

function sizeWord(gear, measure, value) {
  const unit = { main: gear.unit, mastCm: 'cm' }[measure] ?? measure;
  return `=${unit}=${value}`.toLowerCase();
}

const readings = new LRUCache({
  max: 5000,
  memoMethod(text) {
    const words = { stated: new Set(), bare: new Set() };
    for (const gear of Object.values(CATALOGUE)) {
      for (const { measure, value, isBare } of findMeasures(gear, text)) {
        words[isBare ? 'bare' : 'stated'].add(sizeWord(gear, measure, value));
      }
    }
    return { stated: [...words.stated], bare: [...words.bare] };
  },
});

/** The sizes that a number could be, had it a unit. */
export const bareSizesOf = text => readings.memo(text).bare;
export const letterSizeWord = letter => sizeWord({}, 'letter', letter);

const shorten = word =>
  word.length > LONGEST_WORD ? [...word].slice(0, LONGEST_WORD).join('') : word;

const partsOf = text =>
  (text.match(PARTS) ?? []).map(part => ({
    text: shorten(part.replace(',', '.')),
  }));

function readNumber(number, unit) {
  const alone = readings.memo(number).stated;
  const { stated } = readings.memo(number + unit);
  // In "138x41 board", the word after the number adds nothing to the size.
  if (alone.length > 0 && unit.startsWith(' ') && !/^ [cm]m$/.test(unit)) {
    return [{ sizes: alone }, ...partsOf(unit)];
  }
  if (stated.length === 0) {
    return partsOf(number + unit);
  }
  return [{ sizes: stated }, ...(/mast|mat/.test(unit) ? partsOf(unit) : [])];
}

// Scripts without spaces are cut into overlapping pairs of characters.
const pairsOf = run =>
  [...run].map((character, index, all) => ({
    text: character + (all[index + 1] ?? ''),
    isUnspaced: true,
    isTail: index > 0 && index === all.length - 1,
  }));

/** The words of a text, each as `{text}` or, for a size with its unit, `{sizes}`. */
export function readWords(text) {
  const words = [];
  for (const match of plainSizeText(text).matchAll(TOKEN)) {
    const { unspaced, number, unit } = match.groups;
    if (unspaced) {
      words.push(...pairsOf(unspaced));
    } else if (number) {
      words.push(...readNumber(number, unit));
    } else {
      words.push({ text: shorten(match[0]) });
    }
  }
  return words;
}

/** Calls `visit(key, start, end)` for each run of words that could be one name. */
export function forEachPhrase(words, visit) {
  for (let start = 0; start < words.length; start += 1) {
    const last = Math.min(words.length, start + MOST_WORDS_IN_NAME);
    let key = '';
    for (let end = start; end < last && words[end].text; end += 1) {
      key += words[end].text;
      visit(key, start, end + 1);
    }
  }
}

/** The one word for all spellings of a brand or model in the catalogue. */
export function nameWordOf(key) {
  if (BRANDS_BY_KEY.has(key)) {
    return brandKey(key);
  }
  return MODEL_KEYS.has(key) ? key : undefined;
}

function ownSizeWords({ category, size, title }) {
  const gear = CATALOGUE[category];
  const read = readSize(
    category,
    size ?? readTitle(title, { category, year: Infinity }).size,
  );
  return Object.keys(gear.measures)
    .filter(measure => read?.[measure])
    .map(measure => sizeWord(gear, measure, read[measure]));
}

const unitOf = word => word.split('=')[1];

/** Every word by which a listing can be found. */
export function wordsOfListing(listing) {
  const { title, brand, model, size, year, category, subtype } = listing;
  const ownSizes = ownSizeWords(listing);
  const ownUnits = ownSizes.map(unitOf);
  const found = new Set([
    ...ownSizes,
    ...[category, subtype, model, String(year ?? '')]
      .map(modelKey)
      .map(shorten),
    shorten(brandKey(brand)),
  ]);
  function add(text, countsAsSize) {
    const words = readWords(text);
    for (const word of words) {
      const texts = word.sizes?.filter(countsAsSize) ?? [word.text];
      texts.forEach(each => found.add(each));
    }
    forEachPhrase(words, key => found.add(nameWordOf(key)));
  }
  const maker = currentBrand(brand, model);
  const names = new Set([brand, canonicalBrand(brand), maker]);
  add([title, ...names, model, size].filter(Boolean).join('; '), () => true);
  // "I also sell a 9 m" does not make a 12 m kite a 9.
  add(listing.description, word => !ownUnits.includes(unitOf(word)));
  return [...found].filter(Boolean);
}
