import {
  ALWAYS,
  inList,
  joined,
  piece,
  runStatement,
  trusted,
} from '../db/statement.js';
import { inCellsOf } from './area.js';
import { REGION } from './grid.js';
import { correctionsOf, readQuery } from './readQuery.js';

const LAST_CHARACTER = '\u{10FFFF}';
// A prefix of more words than this is no good for looking listings up.
const MOST_COMPLETIONS = 40;
// Words with this many listings in an area count as equally common.
const COMMON = 1000;
const MOST_TERMS_WEIGHED = 6;

export const inRegionsOf = area =>
  area.km <= REGION.widestKm ? inCellsOf(area, REGION, 'w') : ALWAYS;

/** The indexed words that start with `prefix`. It hops from one to the next, however common they are. */
async function completionsOf(ctx, prefix) {
  const end = prefix + LAST_CHARACTER;
  const rows = await runStatement(
    ctx,
    piece`with recursive hops (word, hop) as (
        select min(word), 0 from search_words where word >= ${prefix} and word < ${end}
        union all
        select (select min(w.word) from search_words w where w.word > hops.word and w.word < ${end}), hop + 1
        from hops where hops.word is not null and hop < ${trusted(MOST_COMPLETIONS)}
      ) select word from hops where word is not null`,
  );
  return rows.map(row => row.word);
}

async function countUpToCommon(ctx, words, area) {
  const [{ total }] = await runStatement(
    ctx,
    piece`select count(*) as total from (
        select 1 from search_words w
        where w.word ${inList(words)} and ${inRegionsOf(area)} limit ${trusted(COMMON)}
      ) some_rows`,
  );
  return total;
}

/** Adds `all`, the indexed words that a term stands for. Only a word that no listing has is corrected. */
async function complete(ctx, { prefix, words }) {
  const completions = prefix ? await completionsOf(ctx, prefix) : [];
  if (completions.length > 0) {
    return { prefix, words, all: [...completions, ...words] };
  }
  const meant = prefix && words.length === 0 ? correctionsOf(prefix) : words;
  return { words: meant, all: meant };
}

// Words hold no % or _, so none needs escaping.
const conditionOf = ({ prefix, words }) =>
  piece`(${joined(
    [...(prefix ? [prefix] : []), ...words.map(word => `${word} `)].map(
      start => piece`s.words like ${`% ${start}%`}`,
    ),
    ' or ',
  )})`;

async function rarestOf(ctx, terms, area) {
  const usable = terms.filter(term => term.all.length <= MOST_COMPLETIONS);
  let rarest;
  for (const { all } of usable.slice(0, MOST_TERMS_WEIGHED)) {
    const count = await countUpToCommon(ctx, all, area);
    // Of common words the later leads: a model or size follows its brand.
    if (!rarest || count <= rarest.count) {
      rarest = { words: all, count, isCommon: count === COMMON };
    }
  }
  return rarest;
}

/** `{conditions, lead}` for a typed query, or null if no listing can match it. */
export async function matchText(ctx, query, area) {
  const terms = [];
  for (const typed of readQuery(query)) {
    const term = await complete(ctx, typed);
    if (term.all.length === 0) {
      return null;
    }
    terms.push(term);
  }
  return terms.length === 0
    ? null
    : {
        conditions: terms.map(conditionOf),
        lead: await rarestOf(ctx, terms, area),
      };
}
