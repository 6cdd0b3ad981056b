import { brandKey, currentBrand } from './gear/brandLookup.js';
import { isNearSize, readSize } from './gear/readSize.js';
import { haversineKm } from './geo.js';
import { convert } from './money/convert.js';

/** Who makes the gear today, as a key that is equal for every spelling. */
const makerKey = ({ brand, model }) => brandKey(currentBrand(brand, model));

const withinBudget = (wanted, offer, rates) =>
  wanted.price === null ||
  convert(offer.price, offer.currency, wanted.currency, rates) <= wanted.price;

const sizeSuits = ({ category, size }, offer) =>
  !readSize(category, size) ||
  (Boolean(readSize(category, offer.size)) &&
    isNearSize(category, size, offer.size));

/** Whether a Sell listing is what a Wanted listing asks for. Both need their exact `location`. */
export const fits = (wanted, offer, rates) =>
  wanted.category === offer.category &&
  (!wanted.subtype || !offer.subtype || wanted.subtype === offer.subtype) &&
  haversineKm(wanted.location, offer.location) <= wanted.radius &&
  withinBudget(wanted, offer, rates) &&
  (!wanted.brand || makerKey(wanted) === makerKey(offer)) &&
  sizeSuits(wanted, offer);
