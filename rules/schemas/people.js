import { z } from 'zod';
import { MAX_RADIUS_KM } from '../geo.js';
import { CATEGORIES } from '../gear/catalogue.js';
import { TEXT_LENGTH } from '../limits.js';
import { USER_KINDS } from './account.js';
import {
  bounds,
  checkCentre,
  optionalCentre,
  optionalText,
  pageQuery,
  queryNumber,
  text,
} from './fields.js';

export const MAX_FOLLOWS = 500;
export const MAX_SAVES = 1000;
export const MAX_BLOCKS = 500;
export const MAX_STARS = 5;

const kinds = z
  .preprocess(value => [value].flat(), z.array(z.enum(USER_KINDS)).max(10))
  .default(USER_KINDS);

export const centreQuery = z.object(optionalCentre).superRefine(checkCentre);

export const centredPageQuery = pageQuery
  .extend(optionalCentre)
  .superRefine(checkCentre);

export const directoryQuery = pageQuery
  .extend({
    ...optionalCentre,
    radius: queryNumber(z.number().positive().max(MAX_RADIUS_KM)).optional(),
    kind: kinds,
    q: text(TEXT_LENGTH.query).optional(),
  })
  .superRefine(checkCentre);

export const basesQuery = z
  .object({ ...bounds, kind: kinds })
  .refine(({ south, north }) => south <= north, {
    path: ['south'],
    message: 'people.problem.bounds',
  });

export const personListingsQuery = pageQuery
  .extend({
    ...optionalCentre,
    status: z.enum(['active', 'sold']).default('active'),
    category: z.enum(CATEGORIES).optional(),
  })
  .superRefine(checkCentre);

export const seenSchema = z.object({ until: z.iso.datetime() });

export const ratingSchema = z.object({
  stars: z.int('people.problem.stars').min(1).max(MAX_STARS),
  note: optionalText(TEXT_LENGTH.note),
});
