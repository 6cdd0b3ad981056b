import { z } from 'zod';
import { CATALOGUE, CATEGORIES, CONDITIONS, FACTS } from '../gear/catalogue.js';
import { MAX_RADIUS_KM } from '../geo.js';
import { FIRST_GEAR_YEAR, MAX_PHOTOS, TEXT_LENGTH } from '../limits.js';
import { LISTING_STATES } from '../listingStates.js';
import { CURRENCIES, MAX_PRICE } from '../money/currencies.js';
import {
  clientId,
  id,
  optionalText,
  place,
  text,
  uploadKey,
} from './fields.js';

export const LISTING_TYPES = ['sell', 'wanted'];

const facts = z.object(
  Object.fromEntries(
    Object.entries(FACTS).map(([name, values]) => [
      name,
      z.enum(values).optional(),
    ]),
  ),
);

const FIELDS = {
  type: z.enum(LISTING_TYPES),
  category: z.enum(CATEGORIES),
  subtype: optionalText({ max: 40 }),
  title: text(TEXT_LENGTH.title),
  description: text(TEXT_LENGTH.description).nullish(),
  price: z
    .number()
    .positive('problem.priceAboveZero')
    .max(MAX_PRICE, 'problem.priceTooHigh')
    .refine(Number.isInteger, 'problem.wholeNumber')
    .nullish(),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .refine(code => CURRENCIES.includes(code), 'problem.currency')
    .nullish(),
  negotiable: z.boolean().optional(),
  brand: optionalText(TEXT_LENGTH.brand),
  model: optionalText(TEXT_LENGTH.model),
  size: optionalText(TEXT_LENGTH.size),
  year: z.number().refine(Number.isInteger, 'problem.wholeNumber').nullish(),
  condition: z.enum(CONDITIONS).nullish(),
  facts: facts.optional(),
  photos: z
    .array(z.object({ key: uploadKey }))
    .max(MAX_PHOTOS)
    .optional(),
  location: place,
  /** How far a Wanted listing looks for gear, in km. */
  radius: z
    .number()
    .min(1)
    .max(MAX_RADIUS_KM)
    .refine(Number.isInteger, 'problem.wholeNumber')
    .nullish(),
};

/** The rules that span fields, as [field, broken, text key, values]. */
function crossFieldRules(listing, now) {
  const selling = listing.type === 'sell';
  const gear =
    CATEGORIES.includes(listing.category) && CATALOGUE[listing.category];
  const photos = Array.isArray(listing.photos) ? listing.photos : [];
  const priced = typeof listing.price === 'number';
  const years = {
    min: FIRST_GEAR_YEAR,
    max: new Date(now).getUTCFullYear() + 1,
  };
  return [
    ['price', selling && !priced, 'problem.priceNeeded'],
    ['currency', priced && !listing.currency, 'problem.required'],
    ['condition', selling && !listing.condition, 'problem.conditionNeeded'],
    ['photos', selling && photos.length === 0, 'problem.photoNeeded'],
    [
      'photos',
      new Set(photos.map(photo => photo?.key)).size < photos.length,
      'problem.photoTwice',
    ],
    [
      'year',
      typeof listing.year === 'number' &&
        (listing.year < years.min || listing.year > years.max),
      'problem.year',
      years,
    ],
    [
      'subtype',
      gear && listing.subtype && !gear.subtypes.includes(listing.subtype),
      'problem.notForCategory',
    ],
    [
      'facts',
      gear &&
        Object.entries(listing.facts ?? {}).some(
          ([name, value]) => value && !gear.facts.includes(name),
        ),
      'problem.notForCategory',
    ],
  ];
}

/** A whole listing, for the form and the server alike. `now` gives the time in ms. */
export const listingSchema = now =>
  z.object({ ...FIELDS, clientId: clientId.optional() }).superRefine(
    (listing, context) => {
      for (const [field, broken, message, params] of crossFieldRules(
        listing,
        now(),
      )) {
        if (broken) {
          context.addIssue({ code: 'custom', path: [field], message, params });
        }
      }
    },
    // Also beside other problems, so that a form shows all of them at once.
    { when: ({ value }) => typeof value === 'object' && value !== null },
  );

export const listingChangeSchema = z
  .object({ ...FIELDS, status: z.enum(LISTING_STATES), buyerId: id.nullable() })
  .partial();
