export const STACK_OPTIONS = {
  headerShown: false,
  // In a browser a card would grow with its content, and its lists would never virtualise.
  cardStyle: { flex: 1, overflow: 'hidden' },
};
