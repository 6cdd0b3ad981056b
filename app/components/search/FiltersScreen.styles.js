import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, size, space }) => ({
  panes: { flexDirection: 'row' },
  reset: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
  rail: {
    flexGrow: 0,
    flexShrink: 0,
    width: 92,
    borderRightWidth: 1,
    borderRightColor: colors.line,
    backgroundColor: colors.card,
  },
  railItem: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingRight: 3,
    borderLeftWidth: 3,
    borderLeftColor: colors.card,
  },
  railChosen: {
    borderLeftColor: colors.accent,
    backgroundColor: colors.accentSoft,
  },
  pane: { flex: 1 },
  controls: { gap: space.lg, padding: space.md },
  prices: { flexDirection: 'row', gap: space.sm },
  price: { flex: 1 },
}));
