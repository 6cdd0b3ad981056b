import { themedStyles } from '../../context/theme';

export default themedStyles(({ radius, space }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.md,
    borderRadius: radius.md,
  },
  texts: { flex: 1 },
  action: { maxWidth: '45%' },
  wrapping: { flexWrap: 'wrap' },
  ownLine: { width: '100%' },
  strip: { paddingVertical: 6, borderRadius: 0 },
}));
