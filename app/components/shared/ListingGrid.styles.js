import { themedStyles } from '../../context/theme';

export const GAP = 10;

export default themedStyles(({ space }) => ({
  row: {
    flexDirection: 'row',
    gap: GAP,
    paddingHorizontal: space.md,
    paddingBottom: GAP,
  },
}));
