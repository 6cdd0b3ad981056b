import {
  BRANDS_BY_KEY,
  MODELS,
  currentBrand,
  modelKey,
} from './brandLookup.js';
import { CATALOGUE, CATEGORIES } from './catalogue.js';

// A number keeps its decimals and unit, so that "XR 7 m" and "XR 7.5" are not the model XR7.
const TOKEN =
  /(?:\d\d|[3-9])(?:[.,]\d{1,2})? ?(?:m2?|qm|cm2?|l)(?![a-z0-9])|\d{1,4}(?:[.,'/]\d{1,2}){1,2}|[\p{L}\p{N}]+/gu;
const MOST_TOKENS_IN_NAME = 4;
const MOST_PHRASES = 8;

// Models that, without their brand, are more likely meant as everyday words.
const EVERYDAY_WORDS = new Set(
  `above absolute access allround alpha alt awesome base block boss choice code comp connect
  contact cross door drive edge elite epic fire fish float flow fly force glide go hero hybrid hyper
  impact legend lift limited master mode neo nitro park peak plus pocket prime pure
  ride rise session soul speed star surfv2 switch topspin twist ultimate ultra wired`.split(
    /\s+/,
  ),
);

const MODELS_BY_KEY = new Map();
for (const entry of MODELS) {
  MODELS_BY_KEY.set(entry.key, [
    ...(MODELS_BY_KEY.get(entry.key) ?? []),
    entry,
  ]);
}

/** `{category, subtype?}` under the key of each word for a kind of gear. */
export const KINDS_BY_KEY = new Map(
  CATEGORIES.flatMap(category =>
    Object.entries(CATALOGUE[category].titleWords).flatMap(([subtype, words]) =>
      words
        .split(', ')
        .map(word => [
          modelKey(word),
          subtype === 'any' ? { category } : { category, subtype },
        ]),
    ),
  ),
);

/**
 * Picks the names out of a folded title: the `brand`, the catalogue's `models` that fit, the
 * `kinds` of gear that it mentions, and the `rest` of the text without brand and model.
 */
export function findNames(plain, category) {
  const tokens = [...plain.matchAll(TOKEN)].map(({ 0: text, index }) => ({
    text,
    start: index,
    end: index + text.length,
  }));
  const modelsNamed = key =>
    (MODELS_BY_KEY.get(key) ?? []).filter(
      entry => !category || entry.category === category,
    );

  const { brand, model } =
    findBranded(tokens, modelsNamed) ?? findUnbranded(tokens, modelsNamed);
  const names = [brand, model].filter(Boolean);
  const others = tokens.filter(
    token => !names.some(name => covers(name, token)),
  );
  return {
    brand: brand?.value.name,
    models: model?.value ?? [],
    kinds: findPhrases(others, key => KINDS_BY_KEY.get(key)).map(
      ({ value }) => value,
    ),
    rest: names.reduce(blankOut, plain),
  };
}

function findBranded(tokens, modelsNamed) {
  const readings = findPhrases(tokens, key => BRANDS_BY_KEY.get(key)).map(
    brand => {
      const others = tokens.filter(token => !covers(brand, token));
      const models = findPhrases(others, key =>
        orNothing(
          modelsNamed(key).filter(
            entry =>
              entry.brand === currentBrand(brand.value.name, entry.model),
          ),
        ),
      );
      return {
        brand,
        model: models.find(({ start }) => start > brand.start) ?? models[0],
      };
    },
  );
  return (
    readings.find(({ model }) => model) ??
    readings.find(({ brand }) => !brand.value.isCommonWord)
  );
}

// Only an opening model counts: after another word, that word may be a brand we don't know.
function findUnbranded(tokens, modelsNamed) {
  const opening = tokens.findIndex(
    ({ text }) => !KINDS_BY_KEY.has(text) && !/^\d/.test(text),
  );
  if (opening < 0) return {};
  const model = phraseAt(tokens, opening, key =>
    key.length < 3 || EVERYDAY_WORDS.has(key)
      ? undefined
      : orNothing(modelsNamed(key)),
  );
  return { model };
}

/** The phrases that `lookUp` knows, left to right, taking the longest at each place. */
function findPhrases(tokens, lookUp) {
  const phrases = [];
  for (let index = 0; index < tokens.length && phrases.length < MOST_PHRASES;) {
    const phrase = phraseAt(tokens, index, lookUp);
    if (phrase) phrases.push(phrase);
    index += phrase?.count ?? 1;
  }
  return phrases;
}

function phraseAt(tokens, index, lookUp) {
  for (
    let count = Math.min(MOST_TOKENS_IN_NAME, tokens.length - index);
    count > 0;
    count -= 1
  ) {
    const run = tokens.slice(index, index + count);
    const value = lookUp(run.map(({ text }) => text).join(''));
    if (value)
      return { value, count, start: run[0].start, end: run[count - 1].end };
  }
  return undefined;
}

const orNothing = list => (list.length > 0 ? list : undefined);
const covers = (phrase, token) =>
  token.start >= phrase.start && token.end <= phrase.end;

function blankOut(text, { start, end }) {
  return text.slice(0, start) + ';'.repeat(end - start) + text.slice(end);
}
