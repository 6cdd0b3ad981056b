import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, shadow, space }) => ({
  card: {
    gap: space.sm,
    padding: 14,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    ...shadow.card,
  },
}));
