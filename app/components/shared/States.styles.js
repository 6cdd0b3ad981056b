import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, space }) => ({
  state: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: 420,
    padding: space.xl,
  },
  emblem: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.sm },
  skeleton: { borderRadius: radius.sm, backgroundColor: colors.line },
}));
