import { Platform } from 'react-native';
import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, size, space, type }) => ({
  openers: { flexDirection: 'row', flexWrap: 'wrap' },
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    ...type.input,
    flex: 1,
    minHeight: size.touch,
    maxHeight: 3 * size.touch,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.md,
    borderRadius: size.touch / 2,
    backgroundColor: colors.well,
    color: colors.text,
    outlineColor: colors.accent,
    // A phone's field grows with its text by itself.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  preview: {
    height: 320,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
}));
