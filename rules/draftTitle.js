import { CATALOGUE } from './gear/catalogue.js';
import { readSize } from './gear/readSize.js';
import { readTitle } from './gear/readTitle.js';
import { TEXT_LENGTH } from './limits.js';

const BLANKS = {
  category: null,
  subtype: null,
  brand: '',
  model: '',
  size: '',
  year: '',
};
const LONGEST_SIZE_WORDS = 5;
const UNIT = /^(?:[cmq]?m[²2]?|sqm|l|lit(?:er|re)s?)[,;]?$/i;
const AFTER_THE_NAME =
  / (?:(?:19|20)\d\d|with|without|mit|ohne|in[ck]l)\b|,| [+&(-]|$/i;

const read = (title, category) =>
  readTitle(title.slice(0, TEXT_LENGTH.title.max), { category });

export const isFromTitle = (values, name) =>
  Boolean(values[name]) && values[name] === values.fromTitle[name];

/**
 * The form's values with what the title says in every field that is empty, or that
 * the title filled before. `fromTitle` remembers those, so the poster's own entries stay.
 */
export function fillFromTitle(values) {
  const isOpen = name => !values[name] || isFromTitle(values, name);
  const { facts, year, ...names } = read(
    values.title,
    isOpen('category') ? undefined : values.category,
  );
  const said = { ...names, year: year && String(year) };
  const next = { ...values, facts: {}, fromTitle: {} };

  for (const name of Object.keys(BLANKS).filter(isOpen)) {
    next[name] = next.fromTitle[name] = said[name] ?? BLANKS[name];
  }
  const gear = CATALOGUE[next.category];
  if (!gear?.subtypes.includes(next.subtype)) next.subtype = null;

  for (const name of gear?.facts ?? []) {
    const answer = values.facts[name];
    const isOwn = answer && answer !== values.fromTitle[name];
    if (isOwn) next.facts[name] = answer;
    else if (facts?.[name])
      next.facts[name] = next.fromTitle[name] = facts[name];
  }
  return next;
}

/** The values after the poster's own entries, which the title then leaves alone. */
export function withEntries(values, entries) {
  const fromTitle = Object.fromEntries(
    Object.entries(values.fromTitle).filter(([name]) => !(name in entries)),
  );
  if ('subtype' in entries || 'facts' in entries) {
    // These belong to the category, which must then stay too.
    delete fromTitle.category;
  }
  const next = { ...values, ...entries, fromTitle };
  const rereads = 'title' in entries || 'category' in entries;
  return rereads ? fillFromTitle(next) : next;
}

/** The entries that give a listing this size: in the title, where cards show it. */
export function sizeEntries(values, size) {
  const typed = values.title.trim();
  const modelAt = typed.toLowerCase().indexOf(values.model.toLowerCase());
  const from = Math.max(0, modelAt);
  const end = from + typed.slice(from).search(AFTER_THE_NAME);
  const title = `${typed.slice(0, end)} ${size}${typed.slice(end)}`;
  if (title.length > TEXT_LENGTH.title.max) return { size };
  const isRead = withEntries(values, { title }).size === size;
  return isRead ? { title } : { title, size };
}

/** The size in the title, if the size field says another. */
export function otherSizeInTitle({ title, category, size }) {
  const inTitle = readSize(category, read(title, category).size);
  const inField = readSize(category, size);
  const differs = measure =>
    inTitle?.[measure] &&
    inField?.[measure] &&
    inTitle[measure] !== inField[measure];
  return ['main', 'litres', 'mastCm', 'letter', 'thickness'].some(differs)
    ? inTitle.label
    : null;
}

/** A listing's title with its size taken out; failing that, just its brand and model. */
export function titleWithoutSize({ title, category, size, brand, model }) {
  const stated = read(title, category).size;
  const isTheSize = text =>
    stated
      ? readSize(category, text)?.label === stated
      : text.toLowerCase() === size?.toLowerCase();
  const words = title.split(/\s+/);

  for (let length = 1; length <= LONGEST_SIZE_WORDS; length++) {
    // From the end, as a model's number comes before the size.
    for (let start = words.length - length; start >= 0; start--) {
      const end = start + length;
      if (!isTheSize(words.slice(start, end).join(' '))) continue;
      const after = words.slice(UNIT.test(words[end]) ? end + 1 : end);
      const rest = [...words.slice(0, start), ...after].join(' ');
      if (!read(rest, category).size) return rest.replace(/[\s,;·|-]+$/, '');
    }
  }
  return stated ? [brand, model].filter(Boolean).join(' ') : title;
}
