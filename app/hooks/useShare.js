export const useShare = () => ({ shareListing() {}, shareUser() {} });
