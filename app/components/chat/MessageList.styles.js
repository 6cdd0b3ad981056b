import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, space }) => ({
  list: { padding: space.md },
  empty: { flexGrow: 1, justifyContent: 'center' },
  day: {
    alignSelf: 'center',
    marginVertical: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.well,
  },
}));
