import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, shadow, space }) => ({
  tiles: { gap: 7, paddingHorizontal: space.md, paddingVertical: space.xs },
  tile: { alignItems: 'center', gap: space.xs },
  face: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  selected: { backgroundColor: colors.primary },
}));
