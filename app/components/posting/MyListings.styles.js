import { themedStyles } from '../../context/theme';

export const THUMB_SIZE = 72;

export default themedStyles(({ colors, radius, shadow, space }) => ({
  tabs: { paddingHorizontal: space.md, paddingVertical: space.xs },
  notice: { marginHorizontal: space.md, marginBottom: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.md,
    marginBottom: space.sm,
    paddingRight: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  rowMain: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingRight: 0,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.md - 4,
    backgroundColor: colors.well,
  },
  texts: { flex: 1, gap: space.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  standing: { flexDirection: 'row', gap: space.xs },
  grow: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  barButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  term: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  shortcut: { paddingHorizontal: space.xs },
  buyer: { paddingHorizontal: 0 },
}));
