import { MINUTE } from '../../rules/limits.js';
import { expireListings } from './expiry.js';

export default { expireListings: { every: MINUTE, run: expireListings } };
