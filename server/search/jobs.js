import { MINUTE } from '../../rules/limits.js';
import { foldTotals } from './totals.js';

export default { foldTotals: { every: 15 * MINUTE, run: foldTotals } };
