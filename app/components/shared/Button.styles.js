import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, size, space }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md },
  title: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.accentLine,
  },
  danger: { backgroundColor: colors.alert },
}));
