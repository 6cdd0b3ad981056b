import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, size, space }) => ({
  band: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  column: { gap: 10, padding: space.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: space.xxs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    marginVertical: -space.sm,
  },
  counts: {
    flexDirection: 'row',
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  count: { flex: 1, alignItems: 'center', minHeight: size.touch },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
