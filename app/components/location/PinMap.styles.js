import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius }) => ({
  map: { flex: 1, backgroundColor: colors.well },
  pin: {
    width: 26,
    height: 26,
    borderWidth: 4,
    borderRadius: radius.round,
    borderColor: colors.onFill,
    backgroundColor: colors.post,
  },
}));
