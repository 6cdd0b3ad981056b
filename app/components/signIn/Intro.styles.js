import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, shadow, space }) => ({
  intro: { gap: space.sm, paddingVertical: space.sm },
  tiles: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.sm,
    marginBottom: space.sm,
  },
  tile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.card,
    ...shadow.card,
  },
}));
