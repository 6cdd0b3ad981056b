import { themedStyles } from '../../context/theme';

export default themedStyles(({ space }) => ({
  list: { gap: 10, paddingHorizontal: space.md, paddingTop: space.md },
}));
