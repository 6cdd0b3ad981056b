import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, size, space }) => ({
  top: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  solid: { backgroundColor: colors.header },
  // The status bar's white text must stay readable over a bright photo.
  statusBar: { backgroundColor: colors.backdrop },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: size.content,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  title: { flex: 1, paddingLeft: space.xs },
}));
