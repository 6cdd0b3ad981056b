import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, size, space }) => ({
  content: { gap: space.md },
  locked: { pointerEvents: 'none' },
  section: { gap: space.md },
  stack: { gap: space.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  // As high as a row of chips, so that the form stands still while they come and go.
  titleHelp: { minHeight: size.touch, justifyContent: 'center' },
  completions: { marginHorizontal: -space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, paddingHorizontal: space.md },
  mainAction: { flexGrow: 3, paddingHorizontal: space.md },
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
  wider: { flex: 1.3 },
  main: { flex: 1.6 },
  flush: { paddingHorizontal: 0, paddingVertical: 0, minHeight: size.touch },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexBasis: '22%',
    flexGrow: 1,
    maxWidth: '25%',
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
