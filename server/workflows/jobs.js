import { HOUR } from '../../rules/limits.js';
import { queueDigests, sendDigest } from './digest.js';
import { tellExpired, tellFollowers, tellMatches } from './digestItems.js';

export default {
  tellMatches: { run: tellMatches },
  tellFollowers: { run: tellFollowers },
  tellExpired: { run: tellExpired },
  queueDigests: { every: HOUR, run: queueDigests },
  sendDigest: { run: sendDigest },
};
