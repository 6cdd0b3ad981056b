import { themedStyles } from '../../context/theme';

export default themedStyles(({ space }) => ({
  header: { gap: space.xxs, paddingTop: space.md, paddingBottom: space.xs },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.md,
  },
  total: { flexGrow: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: space.sm,
  },
}));
