import { themedStyles } from '../../context/theme';

export default themedStyles(({ space }) => ({
  section: { gap: space.xs, paddingTop: space.sm },
  edgeToEdge: { marginHorizontal: -space.md },
  cards: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  card: { width: 164 },
}));
