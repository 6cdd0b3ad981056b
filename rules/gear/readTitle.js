import { FIRST_GEAR_YEAR } from '../limits.js';
import { brandInYear } from './brandLookup.js';
import { CATALOGUE, CATEGORIES } from './catalogue.js';
import { findMeasures } from './measures.js';
import { plainSizeText, readSize } from './readSize.js';
import { readTitleFacts } from './titleFacts.js';
import { findNames } from './titleNames.js';

// These also name the sport, as in "kite helmet".
const SPORTS = ['kite', 'wing', 'foil'];

const FILLER =
  /\b(?:north sea(?!s)|for sale|looking for|searching for|wanted|wtb|selling|zu verkaufen|verkaufe|suche|biete|se vende|vendo|busco|a vendre|vends|(?:re)?cherche)\b/g;
const PRICE =
  /[€$£] ?\d[\d.,]{0,9}|\b\d[\d.,]{0,9}-? ?(?:[€$£]|(?:eur|euros?|usd|chf|gbp|vb|obo)\b)/g;
const LINE_LENGTH = /\b\d\d ?m (?:lines?|leinen|lineas|lignes)\b|\b2\d ?m\b/g;
// What follows one of these is an extra, or the gear that the item is meant for.
const EXTRAS =
  /\b(?:inkl|incl|inklusive|including|with|without|no (?:bar|fins)|mit|ohne|con|sin|avec|sans|for|fur|para(?! wing)|pour)\b|\bw\/| \+|&/;
const YEAR =
  /(^|[^\w.,]|\D[.,]|\bmy|\bbj)((?:19|20)\d\d)(?:[/-](?:20)?\d\d(?![\w.,]))?(?!\w| ?(?:cm|qcm|sq))/g;
const SHORT_YEAR = /(^| )(?:'|my ?|bj\.? ?)([0-3]\d)\b/g;
// Standing alone, these are more often a version, a count or a year than a size in m².
const DOUBTFUL_NUMBER = /(^| )(?:[12]|2\d)(?= |$)/g;

/**
 * What a title says for sure: any of `{category, subtype, brand, model, size, year, facts}`.
 * Pass the `category` if the poster has chosen one, and the current `year`.
 */
export function readTitle(
  title,
  { category: chosen, year: currentYear = new Date().getFullYear() } = {},
) {
  const plain = plainSizeText(title)
    .replace(FILLER, ' ')
    .replace(PRICE, ';')
    .trim();
  const [item, extras] = splitOffExtras(plain.replace(LINE_LENGTH, ';'));
  const names = findNames(item, chosen);
  const category = chosen || chooseCategory(names);

  const models = names.models.filter(
    entry => !category || entry.category === category,
  );
  const model = theOnly(models.map(entry => entry.model));
  const { year, rest } = takeYear(names.rest, category, currentYear);
  const later = takeYear(extras, category, currentYear);
  const maker = theOnly(models.map(entry => entry.brand));
  // Among the extras, only a closing year is taken to be the item's own.
  const modelYear = year ?? (/\d{4}\W*$/.test(extras) ? later.year : undefined);
  const brand = names.brand ?? (maker && brandInYear(maker, model, modelYear));
  const facts = category && readTitleFacts(plain, CATALOGUE[category].facts);

  return withoutBlanks({
    category,
    subtype:
      category &&
      (subtypeAmong(names.kinds, category) ?? subtypeAmong(models, category)),
    brand,
    model: brand && model,
    size:
      category &&
      (sureSize(category, rest) ?? sizeAfterExtras(category, rest, later.rest)),
    year: modelYear,
    facts: facts && Object.keys(facts).length > 0 ? facts : undefined,
  });
}

function splitOffExtras(plain) {
  const index = plain.search(EXTRAS);
  return index > 0 ? [plain.slice(0, index), plain.slice(index)] : [plain, ''];
}

function chooseCategory({ models, kinds, rest }) {
  const ofModel = models.map(entry => entry.category);
  const named = kinds.map(kind => kind.category);
  const fitsUnit = category =>
    findMeasures(CATALOGUE[category], rest).some(({ isBare }) => !isBare);
  const isPlain = category => !SPORTS.includes(category);

  // From the strongest evidence down; the first that leaves one category decides.
  const shortlists = [
    ofModel.filter(fitsUnit),
    named.filter(fitsUnit),
    ofModel.filter(category => sureSize(category, rest)),
    named.filter(isPlain),
    ofModel.filter(category => named.includes(category)),
    ofModel,
    named,
    named.length + ofModel.length === 0 ? CATEGORIES.filter(fitsUnit) : [],
  ];
  return shortlists.map(theOnly).find(Boolean);
}

function takeYear(text, category, currentYear) {
  const years = [];
  const take = (whole, lead, digits) => {
    const year = Number(digits.padStart(4, '20'));
    const isFoilArea = category === 'foil' && year <= 2010;
    if (year < FIRST_GEAR_YEAR || year > currentYear + 1 || isFoilArea)
      return whole;
    years.push(year);
    return `${lead};`;
  };
  const rest = text.replace(YEAR, take).replace(SHORT_YEAR, take);
  return { year: theOnly(years), rest };
}

function sureSize(category, text) {
  const gear = CATALOGUE[category];
  const cleared =
    gear.unit === 'm²' ? text.replace(DOUBTFUL_NUMBER, '$1;') : text;
  if (findMeasures(gear, cleared).some(({ hasRival }) => hasRival))
    return undefined;
  return readSize(category, cleared)?.label;
}

// "XR7 mit Bar 9qm": a size among the extras counts only with its unit.
function sizeAfterExtras(category, item, extras) {
  const gear = CATALOGUE[category];
  const [size] = findMeasures(gear, extras);
  const isSure = size?.measure === 'main' && !size.isBare && !size.hasRival;
  return isSure && findMeasures(gear, item).length === 0
    ? size.label
    : undefined;
}

function subtypeAmong(entries, category) {
  return theOnly(
    entries
      .filter(entry => entry.category === category && entry.subtype)
      .map(entry => entry.subtype),
  );
}

function theOnly(values) {
  return new Set(values).size === 1 ? values[0] : undefined;
}

function withoutBlanks(fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  );
}
