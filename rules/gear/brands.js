import { BOARD_BRANDS } from './brands/boardBrands.js';
import { FOIL_BRANDS } from './brands/foilBrands.js';
import { KITE_BRANDS } from './brands/kiteBrands.js';
import { WEAR_BRANDS } from './brands/wearBrands.js';

/**
 * The model-written brand list. `models` is keyed by category or by sub-type. `spellings` holds
 * only what differs by more than case, accents, spaces and punctuation. `isCommonWord` marks a
 * name that a title may use in its everyday sense.
 */
export const BRANDS = [
  ...KITE_BRANDS,
  ...WEAR_BRANDS,
  ...FOIL_BRANDS,
  ...BOARD_BRANDS,
];

/** Model lines that went on under another name, while the old name passed to a new maker. */
export const RENAMES = [
  {
    from: 'North',
    to: 'Duotone',
    year: 2018,
    models: [
      'Rebel',
      'Evo',
      'Dice',
      'Neo',
      'Vegas',
      'Mono',
      'Juice',
      'Fuse',
      'Dyno',
      'Jaime',
      'Select',
      'Gonzales',
      'X-Ride',
      'Spike',
      'Soleil',
      'Team Series',
      'Gambler',
      'Whip',
      'Wam',
      'Pro Wam',
      'Nugget',
      'Speedster',
      'Click Bar',
      'Trust Bar',
    ],
  },
];
