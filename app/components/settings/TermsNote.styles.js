import { themedStyles } from '../../context/theme';

export default themedStyles(() => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
