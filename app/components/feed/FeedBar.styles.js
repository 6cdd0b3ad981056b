import { themedStyles } from '../../context/theme';

export default themedStyles(({ size, space }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingBottom: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  search: { flex: 1, marginRight: 6 },
  door: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.touch,
    minWidth: 56,
    paddingHorizontal: space.xs,
  },
}));
