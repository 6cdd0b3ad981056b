import { themedStyles } from '../../context/theme';

export default themedStyles(({ space }) => ({
  column: { gap: space.xs },
  subject: { paddingHorizontal: 0 },
}));
