import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, shadow, size }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  floating: { backgroundColor: colors.card, ...shadow.card },
  filled: { backgroundColor: colors.primary },
  outline: {
    width: size.control,
    height: size.control,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.accentLine,
    backgroundColor: colors.card,
  },
}));
