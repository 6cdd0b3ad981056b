import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius }) => ({
  map: {
    height: 160,
    borderRadius: radius.md - 4,
    backgroundColor: colors.accentSoft,
  },
  waiting: { alignItems: 'center', justifyContent: 'center' },
}));
