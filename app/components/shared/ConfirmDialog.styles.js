import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, space }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  content: { gap: space.sm, padding: 20 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.md,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
}));
