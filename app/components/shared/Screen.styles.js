import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, size, space }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: size.content },
  padded: { gap: space.lg, padding: space.lg },
  footer: {
    padding: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  footerColumn: { gap: space.sm },
}));
