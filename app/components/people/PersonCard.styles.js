import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, shadow, space }) => ({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { gap: space.xs },
  below: { alignSelf: 'flex-end' },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  grows: { flex: 1 },
}));
