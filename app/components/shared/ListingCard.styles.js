import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, shadow, space }) => ({
  card: {
    borderRadius: radius.md,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  picture: { borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  tags: {
    position: 'absolute',
    top: 6,
    left: 6,
    right: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.xxs,
  },
  placeName: { maxWidth: '61%' },
  texts: {
    gap: 1,
    paddingHorizontal: 10,
    paddingTop: space.sm,
    paddingBottom: 10,
  },
  blank: { aspectRatio: 4 / 3, backgroundColor: colors.well },
  blankTexts: { gap: space.sm },
}));
