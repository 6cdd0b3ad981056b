import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, shadow, space }) => ({
  group: { gap: 6 },
  note: { paddingHorizontal: space.xs },
  card: {
    borderRadius: radius.md,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
  icon: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
}));
