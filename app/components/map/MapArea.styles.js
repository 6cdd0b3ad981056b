import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, shadow, size, space }) => {
  const overlay = {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  };
  const floating = {
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
    ...shadow.floating,
  };
  return {
    area: { flex: 1 },
    controls: {
      paddingVertical: space.xs,
      borderBottomWidth: 1,
      borderBottomColor: colors.line,
    },
    switchLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: space.md,
    },
    top: { ...overlay, top: space.md, gap: space.sm },
    bottom: { ...overlay, bottom: space.xxl, gap: space.sm },
    searchArea: { borderRadius: radius.round, ...shadow.floating },
    centred: { alignSelf: 'center' },
    locate: { ...floating, alignSelf: 'flex-end' },
    status: {
      ...floating,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      maxWidth: '100%',
      minHeight: size.touch,
      paddingHorizontal: space.lg,
      paddingVertical: space.xs,
      borderRadius: size.touch / 2,
    },
    statusText: { flexShrink: 1 },
    failure: { alignSelf: 'stretch' },
    card: {
      ...floating,
      flexDirection: 'row',
      width: '100%',
      maxWidth: 480,
      borderRadius: radius.md,
    },
    cardBody: { flex: 1, justifyContent: 'center', padding: space.sm },
  };
});
