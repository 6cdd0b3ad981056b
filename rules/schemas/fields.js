import { z } from 'zod';
import { TEXT_LENGTH } from '../limits.js';

// NUL and half a surrogate pair cannot be stored alike by both databases.
const isStorable = text =>
  !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);

const LINE_BREAKS = /[\t\n\v\f\r\x85\u2028\u2029]+/g;
// A terminal's colour codes, and control characters other than NUL and white space.
// eslint-disable-next-line no-control-regex
const CONTROLS = /\x1b\[[\d;]*m|[\x01-\x08\x0e-\x1f\x7f-\x84\x86-\x9f]/g;
const looksBlank = text => !/[^\s\p{Cf}\u2800\u3164]/u.test(text);

/** Trimmed text of a length from TEXT_LENGTH. Text that shows nothing counts as empty. */
export const text = ({ min = 0, max, oneLine }) =>
  z
    .string()
    .overwrite(typed => typed.replace(CONTROLS, ''))
    .overwrite(typed => (oneLine ? typed.replace(LINE_BREAKS, ' ') : typed))
    .overwrite(typed => (looksBlank(typed) ? '' : typed.trim()))
    .min(min)
    .max(max)
    .refine(isStorable, 'problem.unreadableText');

/** An address, number or code without what pasting and wide keyboards bring along. */
export const plainCharacters = typed =>
  typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .trim();

/** Text that may be left out; blank counts as null. */
export const optionalText = length =>
  text(length)
    .transform(value => value || null)
    .nullish();

/** An id as it is stored. A malformed one becomes an id that nothing has. */
export const id = z
  .string()
  .max(100)
  .transform(value => (/^[1-9]\d{0,14}$/.test(value) ? Number(value) : -1));

export const idParams = z.object({ id });
export const clientId = text(TEXT_LENGTH.clientId);
export const uploadKey = z
  .string()
  .regex(/^[\w-]{1,100}$/, 'problem.unknownPhoto');
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const place = z.object({
  name: text(TEXT_LENGTH.placeName),
  lat: latitude,
  lng: longitude,
});

const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** A number in a query string. "4,5" is 4.5; "1,500" could be either and is refused. */
export const queryNumber = (schema = z.number()) =>
  z.preprocess((value, context) => {
    if (typeof value !== 'string') {
      return value;
    }
    const digits = value.trim().replace(/,(?!\d{3}$)(?=\d)/, '.');
    if (!DECIMAL.test(digits)) {
      context.addIssue({
        code: 'custom',
        message: 'problem.number',
        continue: false,
      });
    }
    return Number(digits);
  }, schema);

export const cursor = z.string().max(300);
export const pageQuery = z.object({ cursor: cursor.optional() });

export const optionalCentre = {
  lat: queryNumber(latitude).optional(),
  lng: queryNumber(longitude).optional(),
};

/** Refines a query with `optionalCentre`: half a centre is a mistake. */
export function checkCentre({ lat, lng }, context) {
  if ((lat === undefined) !== (lng === undefined)) {
    const missing = lat === undefined ? 'lat' : 'lng';
    context.addIssue({
      code: 'custom',
      path: [missing],
      message: 'problem.required',
    });
  }
}

export const bounds = {
  west: queryNumber(longitude),
  south: queryNumber(latitude),
  east: queryNumber(longitude),
  north: queryNumber(latitude),
};
