import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, shadow, size, space }) => ({
  // The dock is as tall as the raised button: Android ignores taps outside a parent.
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: space.sm,
    paddingTop: 14,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 520,
    height: size.tabBar,
    borderRadius: radius.lg - 4,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    ...shadow.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  label: { fontSize: 11, letterSpacing: -0.2 },
  badge: { position: 'absolute', top: 4, left: '53%' },
  gap: { width: size.postButton - space.xs },
  post: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: size.postButton,
    height: size.postButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.post,
    ...shadow.card,
  },
}));
