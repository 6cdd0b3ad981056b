import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, space }) => ({
  frame: { backgroundColor: colors.well },
  counter: { position: 'absolute', right: space.md, bottom: space.md },
  drawn: { backgroundColor: colors.wantedSoft },
  icon: { height: 210, alignItems: 'center', justifyContent: 'center' },
}));
