import { themedStyles } from '../../context/theme';

export default themedStyles(({ size, space }) => ({
  column: { alignSelf: 'center', width: '100%', maxWidth: size.content },
  cards: { gap: 10, padding: space.md },
  contact: { flexDirection: 'row', gap: space.sm },
  message: { flex: 1 },
}));
