import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, size, space }) => ({
  header: { backgroundColor: colors.header },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.header,
    paddingHorizontal: space.xs,
  },
  logo: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: space.sm,
    borderRadius: 10,
    backgroundColor: colors.onFill,
  },
  middle: {
    flex: 1,
    minWidth: 104,
    paddingLeft: space.xxs,
    paddingRight: space.sm,
  },
}));
