import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, isDark, radius, size, space }) => ({
  group: { flexDirection: 'row', paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touch,
    minWidth: size.touch,
    paddingVertical: 6,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.md - 3,
  },
  tight: { paddingHorizontal: space.xxs },
  label: { flexShrink: 1 },
  chosen: { backgroundColor: isDark ? colors.fieldLine : colors.card },
}));
