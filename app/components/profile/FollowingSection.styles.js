import { themedStyles } from '../../context/theme';

export default themedStyles(({ space }) => ({
  people: { gap: space.xs, padding: space.sm },
  person: { width: 96, alignItems: 'center', gap: space.xs },
  heading: { paddingHorizontal: space.md, paddingBottom: space.sm },
}));
