import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, shadow, space }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xxs,
    padding: space.sm + space.xxs,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  emblem: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  texts: { flex: 1 },
  shortcuts: { gap: space.sm, paddingTop: space.xs },
}));
