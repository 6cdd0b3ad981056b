import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, shadow, space }) => ({
  row: { alignItems: 'flex-start', paddingVertical: 3 },
  ownRow: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    padding: space.xs,
    borderRadius: radius.md + space.xs,
    cursor: 'auto',
  },
  own: { borderBottomRightRadius: space.xs, backgroundColor: colors.primary },
  theirs: {
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  failed: { backgroundColor: colors.neutral },
  text: { paddingHorizontal: space.sm, paddingTop: space.xs },
  removed: { fontStyle: 'italic' },
  photo: { width: 220, borderRadius: radius.md, backgroundColor: colors.well },
  marks: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
  },
  failure: { alignItems: 'flex-end', gap: space.xs, paddingTop: space.xs },
  choices: { flexDirection: 'row', gap: space.sm },
}));
