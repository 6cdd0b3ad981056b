import { themedStyles } from '../../context/theme';

export default themedStyles(({ radius, space }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
  round: { borderRadius: radius.round },
  count: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.round,
  },
}));
