import { z } from 'zod';
import { TEXT_LENGTH } from '../limits.js';

// NUL and half a surrogate pair cannot be stored alike by both databases.
const isStorable = text =>
  !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);

/** Trimmed text of a length from TEXT_LENGTH. */
export const text = ({ min = 0, max }) =>
  z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine(isStorable, 'problem.unreadableText');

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

/** A number in a query string, where a blank must not count as 0. */
export const queryNumber = (schema = z.number()) =>
  z.preprocess(
    value =>
      typeof value === 'string' && value.trim() ? Number(value) : value,
    schema,
  );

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
