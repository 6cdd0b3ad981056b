import { distance } from 'fastest-levenshtein';
import { PLACE_COLUMNS } from './indexFile.js';
import { keysOfWords, prefixRange, spellingBuckets } from './keys.js';

const SHORTEST_WITH_ONE_SLIP = 4;
const SHORTEST_WITH_TWO_SLIPS = 8;
// Level with the whole name of a town of 30,000 people.
const HIGHLIGHT_SCORE = 100;
// Added to a name's score as a prefix, by the number of slips.
const SLIP_POINTS = { 1: -4, 2: -22 };

/** Edit distance in which two swapped neighbours count as one slip. */
function countSlips(typed, key) {
  const edits = distance(typed, key);
  if (edits < 2 || edits > 3) return edits;
  let at = 0;
  while (typed[at] === key[at]) at += 1;
  const swapped = typed[at] === key[at + 1] && typed[at + 1] === key[at];
  return swapped
    ? Math.min(edits, 1 + distance(typed.slice(at + 2), key.slice(at + 2)))
    : edits;
}

/** Finds places by name. Each look-up takes folded words and gives scored places. */
export function createNames(db) {
  const select = (score, table, where) =>
    db.prepare(`
      SELECT ${PLACE_COLUMNS}, ${score} AS score, kind
      FROM ${table} JOIN places ON places.id = place WHERE ${where}`);
  const byKey = select('whole', 'names', 'key = ?');
  const bySlip = select('part + ?', 'names', 'key = ?');
  const byPrefix = select('part', 'names', 'key BETWEEN ? AND ?');
  const byCrowdedPrefix = select('part', 'crowded', 'prefix = ?');
  const byArea = select(HIGHLIGHT_SCORE, 'highlights', 'key = ?');
  const spellings = db
    .prepare('SELECT keys FROM spellings WHERE bucket = ?')
    .pluck();

  function similarKeys(typed) {
    const allowed = typed.length < SHORTEST_WITH_TWO_SLIPS ? 1 : 2;
    const similar = new Map();
    for (const length of [typed.length - 1, typed.length, typed.length + 1]) {
      for (const bucket of spellingBuckets(typed, length)) {
        for (const key of spellings.get(bucket)?.split(' ') ?? []) {
          const slips = countSlips(typed, key);
          if (slips > 0 && slips <= allowed) similar.set(key, slips);
        }
      }
    }
    return [...similar];
  }

  return {
    whole: words => keysOfWords(words).flatMap(key => byKey.all(key)),
    highlights: words => byArea.all(words.join('')),
    starting: words =>
      keysOfWords(words).flatMap(key => {
        const best = byCrowdedPrefix.all(key);
        return best.length > 0 ? best : byPrefix.all(...prefixRange(key));
      }),
    mistyped(words) {
      const typed = keysOfWords(words).at(-1);
      if (typed.length < SHORTEST_WITH_ONE_SLIP) return [];
      return similarKeys(typed).flatMap(([key, slips]) =>
        bySlip.all(SLIP_POINTS[slips], key),
      );
    },
  };
}
