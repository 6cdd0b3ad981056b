import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, space }) => ({
  headline: {
    gap: space.xs,
    padding: 14,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.card,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  lead: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
  shrinking: { flexShrink: 1 },
  negotiable: {
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.fieldLine,
  },
  badges: { flexDirection: 'row', gap: 6 },
  place: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  placeText: { flex: 1 },
}));
