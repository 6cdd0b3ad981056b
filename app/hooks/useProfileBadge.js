export const useProfileBadge = () => 0;
