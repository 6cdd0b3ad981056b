// A draft holds what was typed. These turn it into a listing's fields, and back.
import { DEFAULT_WANTED_RADIUS_KM } from './geo.js';
import { priceInputText, readPrice } from './money/readPrice.js';
import { fieldProblems } from './problems.js';
import { listingSchema } from './schemas/listing.js';

const TYPED_FIELDS = [
  'title',
  'description',
  'price',
  'brand',
  'model',
  'size',
  'year',
];

/**
 * The form's values for any of a listing's fields. A photo is `{key, thumbUrl}` if the listing
 * has it already, and `{path}` on the device. A null `currency` follows the place.
 * An `unnamed` location is a position taken offline, whose name is only a label for the form.
 */
export function valuesOf(listing) {
  const { location, price, currency } = listing;
  return {
    type: listing.type ?? 'sell',
    category: listing.category ?? null,
    subtype: listing.subtype ?? null,
    title: listing.title ?? '',
    description: listing.description ?? '',
    price: price ? priceInputText(price, currency) : '',
    currency: price ? currency : null,
    negotiable: listing.negotiable ?? false,
    brand: listing.brand ?? '',
    model: listing.model ?? '',
    size: listing.size ?? '',
    year: String(listing.year ?? ''),
    condition: listing.condition ?? null,
    facts: listing.facts ?? {},
    photos: (listing.photos ?? []).map(({ key, thumbUrl }) => ({
      key,
      thumbUrl,
    })),
    location: location
      ? {
          name: location.name,
          lat: location.lat,
          lng: location.lng,
          countryCode: location.countryCode,
          ...(location.unnamed && { unnamed: true }),
        }
      : null,
    radius: listing.radius ?? DEFAULT_WANTED_RADIUS_KM,
    fromTitle: {},
  };
}

/** Whether there is anything that a poster would mind losing. */
export const hasContent = values =>
  values.photos.length > 0 ||
  TYPED_FIELDS.some(name => values[name].trim() !== '');

export const localPaths = values =>
  values.photos.map(photo => photo.path).filter(Boolean);

/** The draft's photos that the server does not have yet. */
export const unsentPaths = draft =>
  draft ? localPaths(draft.values).filter(path => !draft.keys[path]) : [];

function readYear(text) {
  const typed = text.trim();
  if (typed === '') return null;
  const digits = typed.match(/^['’]?(\d\d|\d{4})$/)?.[1];
  // No year's range holds 0, so the schema names the years that it takes.
  if (!digits) return 0;
  const century = Number(digits) >= 90 ? '19' : '20';
  return Number(digits.length === 2 ? century + digits : digits);
}

/** What the server is sent. `keyOf(path)` gives the upload key of a photo on the device. */
export function listingOf(values, keyOf) {
  const { fromTitle, location, ...fields } = values;
  const selling = values.type === 'sell';
  return {
    ...fields,
    price: readPrice(values.price, values.currency).minor ?? null,
    negotiable: selling && values.negotiable,
    year: readYear(values.year),
    photos: values.photos.map(({ key, path }) => ({ key: key ?? keyOf(path) })),
    location: location && {
      name: location.name,
      lat: location.lat,
      lng: location.lng,
    },
    radius: selling ? null : values.radius,
  };
}

/** Every field's problem in the user's language, whether or not the photos are uploaded yet. */
export function draftProblems(values, t, now) {
  const paths = localPaths(values);
  const { error } = listingSchema(now).safeParse(
    listingOf(values, path => `pending-${paths.indexOf(path)}`),
  );
  const { problem } = readPrice(values.price, values.currency);
  return {
    ...(error && fieldProblems(error, t)),
    ...(problem && { price: t(problem) }),
    ...(!values.title.trim() && { title: t('post.problem.title') }),
    ...(!values.category && { category: t('post.problem.category') }),
    ...(!values.location && { location: t('post.problem.location') }),
  };
}
