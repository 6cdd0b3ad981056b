import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, size, space }) => ({
  target: {
    flexShrink: 1,
    maxWidth: '56%',
    minHeight: size.touch,
    justifyContent: 'center',
    marginRight: space.sm,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 36,
    paddingHorizontal: 10,
    borderRadius: radius.round,
    backgroundColor: colors.headerWell,
  },
  words: { flexDirection: 'row', flexShrink: 1 },
  name: { flexShrink: 1 },
  reach: { flexShrink: 0 },
}));
