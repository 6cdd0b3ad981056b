import { useNewGearCount } from './useFollowing';
import { useUnseenMatchCount } from './useMatches';

/** The number on the Profile tab. */
export const useProfileBadge = () => useNewGearCount() + useUnseenMatchCount();
