import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, shadow, size, space }) => {
  const centred = { alignItems: 'center', justifyContent: 'center' };
  return {
    target: { ...centred, minWidth: size.touch, height: size.touch },
    halo: {
      padding: 5,
      borderRadius: radius.round,
      backgroundColor: `${colors.primary}40`,
    },
    cluster: {
      ...centred,
      minWidth: 36,
      height: 36,
      paddingHorizontal: space.xs,
      borderWidth: 2,
      borderColor: colors.onFill,
      borderRadius: radius.round,
      backgroundColor: colors.primary,
    },
    tag: {
      ...centred,
      flexDirection: 'row',
      gap: space.xs,
      height: 28,
      paddingHorizontal: space.sm,
      borderWidth: 1,
      borderColor: colors.fieldLine,
      borderRadius: radius.round,
      backgroundColor: colors.card,
      ...shadow.card,
    },
    base: { width: 38, height: 38, paddingHorizontal: 0 },
    wanted: { borderColor: colors.onFill, backgroundColor: colors.wanted },
    chosen: { borderColor: colors.onFill, backgroundColor: colors.primary },
  };
});
