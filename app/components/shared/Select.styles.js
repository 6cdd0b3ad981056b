import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, shadow, size, space }) => ({
  anchor: { position: 'absolute', top: 0, left: 0, right: 0 },
  unseen: { display: 'none' },
  trigger: { height: size.control },
  list: {
    overflow: 'hidden',
    borderRadius: radius.md,
    borderColor: colors.line,
    backgroundColor: colors.card,
    ...shadow.floating,
  },
  searchList: { width: 300, maxHeight: 440 },
  search: { margin: space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
}));
