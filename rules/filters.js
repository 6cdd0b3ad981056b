import { z } from 'zod';
import { CATALOGUE, CATEGORIES, CONDITIONS, FACTS } from './gear/catalogue.js';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM } from './geo.js';
import { TEXT_LENGTH } from './limits.js';
import { CURRENCIES } from './money/currencies.js';
import { USER_KINDS } from './schemas/account.js';
import {
  bounds,
  checkCentre,
  optionalCentre,
  pageQuery,
  queryNumber,
  text,
} from './schemas/fields.js';
import { LISTING_TYPES } from './schemas/listing.js';

export const SORTS = ['newest', 'price', 'distance'];
export const MAX_FILTER_VALUES = 30;

const inCatalogue = pick => Object.values(CATALOGUE).flatMap(pick);

/** Filters with fixed values. Several values of one filter match any of them. */
export const CHOICES = {
  type: LISTING_TYPES,
  category: CATEGORIES,
  subtype: inCatalogue(gear => gear.subtypes),
  sizeBand: inCatalogue(gear => gear.sizeBands.map(band => band.id)),
  condition: CONDITIONS,
  sellerKind: USER_KINDS,
  ...FACTS,
};

/** Filters that take names in any spelling, also several. */
export const NAME_FILTERS = ['brand', 'model'];

const amount = z.number().min(0).max(Number.MAX_SAFE_INTEGER);
const whole = schema => schema.refine(Number.isInteger, 'problem.wholeNumber');

/** Inclusive limits. Sizes are in the category's main unit, prices in minor units of `currency`. */
const LIMITS = {
  sizeMin: amount,
  sizeMax: amount,
  yearMin: whole(z.number().min(0).max(9999)),
  priceMin: whole(amount),
  priceMax: whole(amount),
};

/** The filters whose values are counted. */
export const FACETS = [...Object.keys(CHOICES), ...NAME_FILTERS, 'yearMin'];

const anyOf = value =>
  z
    .preprocess(given => [given].flat(), z.array(value).max(MAX_FILTER_VALUES))
    .optional();

const fieldsFor = (names, schemaOf) =>
  Object.fromEntries(names.map(name => [name, schemaOf(name)]));

const FILTER_FIELDS = {
  q: text(TEXT_LENGTH.query).optional(),
  ...fieldsFor(Object.keys(CHOICES), name => anyOf(z.enum(CHOICES[name]))),
  ...fieldsFor(NAME_FILTERS, name =>
    anyOf(text({ min: 1, ...TEXT_LENGTH[name] })),
  ),
  ...fieldsFor(Object.keys(LIMITS), name =>
    queryNumber(LIMITS[name]).optional(),
  ),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .refine(code => CURRENCIES.includes(code), 'problem.currency')
    .default('EUR'),
};

const CIRCLE_FIELDS = {
  ...optionalCentre,
  radius: queryNumber(
    z.number().positive('problem.search.radius').max(MAX_RADIUS_KM),
  ).default(DEFAULT_RADIUS_KM),
};

const SIDES = Object.keys(bounds);
const OPTIONAL_BOUNDS = fieldsFor(SIDES, side => bounds[side].optional());

/** The rules that span fields, as [field, broken, text key]. */
function crossFieldRules(query) {
  const missingSides = SIDES.filter(side => query[side] === undefined);
  return [
    ['sizeMin', query.sizeMin > query.sizeMax, 'problem.search.reversed'],
    ['sizeMax', query.sizeMin > query.sizeMax, 'problem.search.reversed'],
    ['priceMin', query.priceMin > query.priceMax, 'problem.search.reversed'],
    ['priceMax', query.priceMin > query.priceMax, 'problem.search.reversed'],
    ['south', query.south > query.north, 'problem.search.southAboveNorth'],
    ['north', query.south > query.north, 'problem.search.southAboveNorth'],
    [
      missingSides[0],
      missingSides.length > 0 && missingSides.length < SIDES.length,
      'problem.required',
    ],
    [
      'sort',
      query.sort === 'distance' && query.lat === undefined,
      'problem.search.centreNeeded',
    ],
  ];
}

const queryWith = fields =>
  z.object({ ...FILTER_FIELDS, ...fields }).superRefine((query, context) => {
    checkCentre(query, context);
    for (const [field, broken, message] of crossFieldRules(query)) {
      if (broken) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    }
  });

/** Filters with a centre and radius. Without a centre, a search is worldwide. */
export const filterQuery = queryWith(CIRCLE_FIELDS);

/** Bounds take the radius's place, and a centre then only gives distances. */
export const listQuery = queryWith({
  ...CIRCLE_FIELDS,
  ...OPTIONAL_BOUNDS,
  ...pageQuery.shape,
  sort: z.enum(SORTS).default(SORTS[0]),
});

export const facetsQuery = queryWith({
  ...CIRCLE_FIELDS,
  ...OPTIONAL_BOUNDS,
  only: anyOf(z.enum(['total', ...FACETS])),
});

export const mapQuery = queryWith(bounds);
