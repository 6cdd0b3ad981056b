import { themedStyles } from '../../context/theme';

export default themedStyles(({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  fact: { width: '33.3%', paddingRight: space.sm },
  wide: { width: '100%' },
}));
