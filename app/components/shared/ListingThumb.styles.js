import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  square: { aspectRatio: 1, borderRadius: radius.md - 4 },
  wide: { width: '100%', aspectRatio: 4 / 3 },
  drawn: { backgroundColor: colors.wantedSoft },
  photo: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
  },
}));
