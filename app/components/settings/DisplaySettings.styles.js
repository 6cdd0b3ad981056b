import { themedStyles } from '../../context/theme';

export default themedStyles(({ space }) => ({
  fields: { gap: space.md, padding: space.md },
}));
