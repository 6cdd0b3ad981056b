import { themedStyles } from '../../context/theme';

export default themedStyles(() => ({ subject: { paddingHorizontal: 0 } }));
