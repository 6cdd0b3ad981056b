import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors }) => ({
  // Squares off the rounded banner, so that it reads as a strip under the header.
  strip: { backgroundColor: colors.accentSoft },
}));
