import { HOUR } from '../../rules/limits.js';
import { dropLapsedCounts } from '../db/rateLimit.js';
import { endIdleSessions } from './sessions.js';
import { discardExpiredCodes } from './signInCodes.js';
import { discardOldUsage } from './usage.js';

export default {
  dropLapsedCounts: { every: HOUR, run: dropLapsedCounts },
  discardExpiredCodes: { every: HOUR, run: discardExpiredCodes },
  discardOldUsage: { every: HOUR, run: discardOldUsage },
  endIdleSessions: { every: HOUR, run: endIdleSessions },
};
