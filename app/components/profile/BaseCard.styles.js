import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius }) => ({
  map: {
    height: 160,
    borderRadius: radius.md - 4,
    backgroundColor: colors.accentSoft,
  },
  pin: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.onFill,
    backgroundColor: colors.primary,
  },
}));
