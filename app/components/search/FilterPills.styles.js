import { themedStyles } from '../../context/theme';

export default themedStyles(() => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  pills: { flex: 1 },
}));
