import { withLatinDigits } from '../money/latinDigits.js';
import { foldText } from '../text.js';
import { CATALOGUE } from './catalogue.js';
import { readLetterSize } from './letterSizes.js';
import { findMeasures } from './measures.js';

// How far an offer may be from the size that was asked for, as a share of it.
const NEAR_SHARE = {
  'm²': 0.17,
  cm: 0.03,
  'cm²': 0.15,
  litres: 0.12,
  mastCm: 0.08,
};

/** Size text in the form that the readers expect: folded, with Latin digits and plain marks. */
export function plainSizeText(text) {
  return withLatinDigits(
    foldText(text.replace(/[’‘´`′]/g, "'").replace(/[”“″]/g, '"')),
  )
    .replace(/[×*]/g, 'x')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s+/g, ' ');
}

/**
 * Reads a size as riders type it. Gives null if nothing can be read, or else
 * `{main, band, label}` with `litres`, `mastCm`, `thickness` and `letter` where they are stated.
 * `main` is in the category's unit. Of a set ("9 + 12") or a range, the first size counts.
 */
export function readSize(category, text) {
  const gear = CATALOGUE[category];
  if (!gear || !text) return null;
  const plain = plainSizeText(text);
  const found = findMeasures(gear, plain);
  const letter = gear.measures.letter && readLetterSize(plain);
  if (letter) found.push({ measure: 'letter', value: letter, label: letter });
  if (found.length === 0) return null;

  const size = { main: null };
  for (const { measure, value } of found) size[measure] = value;
  return {
    ...size,
    band: bandOf(gear, size),
    label: found.map(({ label }) => label).join(letter ? ' ' : ' · '),
  };
}

/** What is near a wanted size, or a range such as "9-10": `{measure, min, max}` for each measure named. */
export function nearRanges(category, wantedText) {
  const gear = CATALOGUE[category];
  if (!gear.unit || !wantedText) return [];
  return findMeasures(gear, plainSizeText(wantedText)).map(
    ({ measure, value, upTo = value }) => {
      const share = NEAR_SHARE[measure === 'main' ? gear.unit : measure];
      return { measure, min: value * (1 - share), max: upTo * (1 + share) };
    },
  );
}

/**
 * Whether an offer would suit someone who asked for a size.
 * A missing size speaks against nothing, but a mast is never near a front wing's area.
 */
export function isNearSize(category, wantedText, offeredText) {
  const wanted = readSize(category, wantedText);
  const offered = readSize(category, offeredText);
  if (!wanted || !offered) return true;
  if (wanted.letter && offered.letter)
    return baseLetter(wanted.letter) === baseLetter(offered.letter);

  if (!CATALOGUE[category].unit) return true;
  const shared = nearRanges(category, wantedText).filter(
    ({ measure }) => offered[measure],
  );
  return (
    shared.length > 0 &&
    shared.every(
      ({ measure, min, max }) =>
        offered[measure] >= min && offered[measure] <= max,
    )
  );
}

function bandOf(gear, size) {
  const fitting = gear.sizeBands.filter(band => isInBand(size, band));
  const leading = fitting.find(
    ({ measure }) => size[measure] >= gear.bandedFrom?.[measure],
  );
  return (leading ?? fitting[0])?.id ?? null;
}

function isInBand(size, band) {
  const value = size[band.measure];
  if (!value) return false;
  if (band.measure === 'letter') return baseLetter(value) === band.letter;
  return value >= band.min && value < band.max;
}

// Tall, short and in-between cuts (MT, LS, ML) go with their first size, and 3XL with XXL.
function baseLetter(letter) {
  return letter === '3XL' ? 'XXL' : letter.match(/^X*[SML]/)[0];
}
