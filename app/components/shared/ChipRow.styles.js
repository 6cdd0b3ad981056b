import { themedStyles } from '../../context/theme';

export default themedStyles(({ space }) => ({
  chips: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: space.md },
}));
