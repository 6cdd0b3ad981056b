import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, size, space }) => ({
  heading: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    marginBottom: space.xxs,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
}));
