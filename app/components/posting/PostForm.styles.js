import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, space }) => ({
  content: { gap: space.md },
  locked: { pointerEvents: 'none' },
  section: { gap: space.md },
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
  main: { flex: 1.6 },
  flush: { paddingHorizontal: 0, paddingVertical: 0, minHeight: 44 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexBasis: '22%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
  },
  chosenTile: { borderColor: colors.primary, backgroundColor: colors.primary },
  invalidTile: { borderColor: colors.danger },
}));
