import { useNewGearCount } from './useFollowing';

/** The number on the Profile tab. */
export const useProfileBadge = () => useNewGearCount();
