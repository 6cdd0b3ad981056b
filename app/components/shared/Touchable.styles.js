import { themedStyles } from '../../context/theme';

export default themedStyles(() => ({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
}));
