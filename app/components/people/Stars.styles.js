import { themedStyles } from '../../context/theme';

export default themedStyles(({ space }) => ({
  stars: { flexDirection: 'row', gap: space.xxs },
  picker: { flexDirection: 'row', gap: space.sm },
}));
