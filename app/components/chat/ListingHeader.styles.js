import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, space }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.card,
  },
  texts: { flex: 1, gap: space.xxs },
}));
