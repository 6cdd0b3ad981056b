import { foldedWords } from '../../rules/text.js';

const SHORT_FORMS = new Map([
  ...['saint', 'sainte', 'sankt', 'sint', 'ste'].map(word => [word, 'st']),
  ['fort', 'ft'],
  ['mount', 'mt'],
]);

/** Names are compared without spaces, so hyphens and apostrophes never matter. */
export const keyOf = text => foldedWords(text).join('');

/** The keys of folded words: as written, and with "Saint" or "Sankt" as "St". */
export function keysOfWords(words) {
  const short = words.map((word, index) =>
    index < words.length - 1 ? (SHORT_FORMS.get(word) ?? word) : word,
  );
  return [...new Set([words.join(''), short.join('')])];
}

/** The bounds of all keys that start with `key`, for a BETWEEN. */
export const prefixRange = key => [key, `${key}\u{10ffff}`];

/** One slip leaves the start or the end of a key whole, so keys are filed under both. */
export const spellingBuckets = (key, length = key.length) => [
  `${length}<${key.slice(0, 2)}`,
  `${length}>${key.slice(-2)}`,
];
