import { themedStyles } from '../../context/theme';

export default themedStyles(({ size, space }) => ({
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
  },
  texts: { flex: 1 },
}));
