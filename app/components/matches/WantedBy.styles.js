import { themedStyles } from '../../context/theme';

export default themedStyles(({ space, size }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wanted: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
  },
  texts: { flex: 1 },
  message: { maxWidth: '45%' },
}));
