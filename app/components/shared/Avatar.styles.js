import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
  photo: { position: 'absolute' },
}));
