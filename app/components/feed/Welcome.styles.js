import { themedStyles } from '../../context/theme';

export default themedStyles(({ space }) => ({
  card: {
    gap: space.md,
    marginHorizontal: space.md,
    marginTop: space.xs,
    marginBottom: space.sm,
    paddingHorizontal: 0,
  },
  inset: { gap: space.md, paddingHorizontal: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexBasis: 140 },
}));
