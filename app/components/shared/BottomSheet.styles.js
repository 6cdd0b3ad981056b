import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, size, space }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  outside: { flexGrow: 1, minHeight: size.touch },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.card,
  },
  tall: { flexGrow: 1 },
  aboveTall: { flexGrow: 0 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
  },
  title: { flex: 1 },
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
  actions: { marginHorizontal: -14 },
}));
