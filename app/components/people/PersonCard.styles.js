import { themedStyles } from '../../context/theme';

export const AVATAR_SIZE = 48;

export default themedStyles(({ colors, radius, shadow, space }) => ({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { gap: space.xs },
  // In line with the name, past the avatar.
  below: { alignSelf: 'flex-start', marginLeft: AVATAR_SIZE + space.md },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  grows: { flex: 1 },
}));
