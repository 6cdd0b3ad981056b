import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, shadow, space }) => ({
  list: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  person: {
    position: 'absolute',
    right: -space.sm,
    bottom: -space.xs,
    padding: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  texts: { flex: 1, gap: space.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grows: { flex: 1 },
}));
