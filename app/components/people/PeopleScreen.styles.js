import { themedStyles } from '../../context/theme';

export default themedStyles(({ space }) => ({
  controls: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.md,
  },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  search: { flex: 1 },
}));
