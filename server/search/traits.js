import { CHOICES } from '../../rules/filters.js';
import { FIRST_GEAR_YEAR } from '../../rules/limits.js';
import { joined, piece, trusted } from '../db/statement.js';

// All of a listing's choices and its year share one integer, `traits`. That keeps
// the indexes narrow, and a new choice needs no migration. Code 0 means "not given".

const YEARS = Array.from({ length: 127 }, (_, age) => FIRST_GEAR_YEAR + age);

function layOut(valuesByName) {
  const traits = {};
  let shift = 0;
  for (const [name, values] of Object.entries(valuesByName)) {
    const bits = values.length.toString(2).length;
    traits[name] = { values, shift, unit: 2 ** shift, codes: 2 ** bits };
    shift += bits;
  }
  if (!Number.isSafeInteger(2 ** shift - 1)) {
    throw new RangeError('The filters no longer fit into one integer.');
  }
  return traits;
}

export const TRAITS = layOut({ ...CHOICES, yearMin: YEARS });

const codeOf = (name, value) => TRAITS[name].values.indexOf(value) + 1;

export const packTraits = values =>
  Object.entries(TRAITS).reduce(
    (sum, [name, { unit }]) => sum + codeOf(name, values[name]) * unit,
    0,
  );

/** The bits that hold these traits. */
export const maskOf = names =>
  names.reduce(
    (sum, name) => sum + (TRAITS[name].codes - 1) * TRAITS[name].unit,
    0,
  );

export const codeIn = (packed, { unit, codes }) =>
  Math.floor(packed / unit) & (codes - 1);

function codeColumn(name) {
  const { shift, codes } = TRAITS[name];
  return trusted(`((s.traits >> ${shift}) & ${codes - 1})`);
}

export const hasAnyOf = (name, values) =>
  piece`${codeColumn(name)} in (${joined(
    values.map(value => piece`${codeOf(name, value)}`),
    ', ',
  )})`;

export const isFromYear = year =>
  piece`${codeColumn('yearMin')} >= ${Math.max(1, year - FIRST_GEAR_YEAR + 1)}`;
