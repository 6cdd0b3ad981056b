import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, shadow, space }) => ({
  tile: {
    gap: space.sm,
    padding: space.sm + space.xxs,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  emblem: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  texts: { flex: 1 },
  failure: { margin: space.md, marginBottom: 0 },
  shortcuts: { gap: space.sm, paddingTop: space.xs },
}));
