import { themedStyles } from '../../context/theme';

export default themedStyles(({ space }) => ({
  grid: { paddingTop: space.md },
}));
