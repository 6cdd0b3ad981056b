import { themedStyles } from '../../context/theme';

export default themedStyles(({ space }) => ({
  posting: { gap: space.sm, marginTop: space.sm },
}));
