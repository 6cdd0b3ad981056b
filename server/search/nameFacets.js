import { MODELS, brandKey, modelKey } from '../../rules/gear/brandLookup.js';
import { BRANDS } from '../../rules/gear/brands.js';
import { inList, piece, runStatement, trusted } from '../db/statement.js';

const MOST_NAMES = 60;

const NAMES = {
  brand: {
    keyOf: brandKey,
    known: new Map(BRANDS.map(({ name }) => [brandKey(name), name])),
  },
  model: {
    keyOf: modelKey,
    known: new Map(MODELS.map(({ key, model }) => [key, model]).reverse()),
  },
};

async function spellingsIn(ctx, facet, ids) {
  if (ids.length === 0) {
    return new Map();
  }
  const rows = await runStatement(
    ctx,
    piece`select id, ${trusted(facet)} as name from listings where id ${inList(ids)}`,
  );
  return new Map(rows.map(row => [row.id, row.name]));
}

/**
 * `[name, count]` for the commonest and the chosen of `{key, count, firstId}`.
 * A name outside the catalogue is spelled as in its first listing.
 */
export async function presentNames(ctx, facet, totals, chosen = []) {
  const { keyOf, known } = NAMES[facet];
  const chosenKeys = chosen.map(keyOf);
  const shown = totals
    .sort((a, b) => b.count - a.count || (a.key < b.key ? -1 : 1))
    .filter(({ key }, rank) => rank < MOST_NAMES || chosenKeys.includes(key));
  const spellings = await spellingsIn(
    ctx,
    facet,
    shown.filter(({ key }) => !known.has(key)).map(({ firstId }) => firstId),
  );
  return shown.map(({ key, count, firstId }) => [
    known.get(key) ?? spellings.get(firstId) ?? key,
    count,
  ]);
}
