import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, space }) => ({
  offers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.xs,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  offer: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
