import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { CHOICES } from '../../rules/filters.js';
import { BRANDS, RENAMES } from '../../rules/gear/brands.js';
import { CATALOGUE } from '../../rules/gear/catalogue.js';
import { presentPhoto } from '../media/uploads.js';

// The code that decides what a search row holds. Hashing it spares a version number that someone must remember.
const SOURCES = [
  './card.js',
  './grid.js',
  './searchRow.js',
  './tiles.js',
  './totals.js',
  './traits.js',
  './words.js',
  '../accounts/presentUser.js',
  '../../rules/text.js',
  '../../rules/gear/brandLookup.js',
  '../../rules/gear/letterSizes.js',
  '../../rules/gear/measures.js',
  '../../rules/gear/readSize.js',
  '../../rules/gear/readTitle.js',
  '../../rules/gear/titleNames.js',
];

/** Changes whenever the search tables would come out differently. */
export async function fingerprintOf(rates) {
  const sources = await Promise.all(
    SOURCES.map(path => readFile(new URL(path, import.meta.url), 'utf8')),
  );
  const photo = presentPhoto({ key: 'any' });
  const inputs = [
    rates.perEuro,
    photo,
    CHOICES,
    CATALOGUE,
    BRANDS,
    RENAMES,
    sources,
  ];
  return createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
}
