import { readSize } from '../../rules/gear/readSize';
import { locale } from '../config/i18n';
import { numberFormatOf } from './format';

export const UNIT = 'm²|m2|qm|sqm|m|cm²|cm2|cm|mm|l';

const NUMBER = /\d+(?:[.,]\d+)?/g;
const BEFORE_UNIT = new RegExp(`(\\d) (?=(?:${UNIT})(?![\\wÀ-ž]))`, 'gi');
const LENGTH_BY_WIDTH = /(\d) ([x×]) (?=\d)/g;
const JUST_MEASURES = new RegExp(`^[\\d.,/x×– -]+(?:${UNIT})?$`, 'i');

/** Text in which no line can break inside a size, such as "9 m²" or "138 × 41". */
export const unbroken = text =>
  text
    .replace(BEFORE_UNIT, '$1\u00a0')
    .replace(LENGTH_BY_WIDTH, '$1\u00a0$2\u00a0');

/** A size from the catalogue, with the reader's decimal mark: "4,5 m²". */
export const withLocalDecimals = label =>
  label.replace(/\d+\.\d+/g, number => numberFormatOf(locale)(Number(number)));

/** A listing's size with its unit: "12" is "12 m²". What says more than one size stays as typed. */
export function sizeText({ category, size }) {
  const label = JUST_MEASURES.test(size) && readSize(category, size)?.label;
  const typedNumbers = size?.replace(/m2$/i, '').match(NUMBER);
  return label && label.match(NUMBER).length === typedNumbers.length
    ? withLocalDecimals(label)
    : size;
}
