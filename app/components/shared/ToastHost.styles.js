import { themedStyles } from '../../context/theme';

export default themedStyles(({ size, space }) => ({
  // The toast hangs from this line, which has no height and so catches no taps.
  underHeader: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    height: 0,
    marginTop: size.header + space.sm,
  },
}));
