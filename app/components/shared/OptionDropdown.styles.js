import { StatusBar } from 'react-native';
import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, shadow, size, space }) => ({
  anchor: {
    position: 'absolute',
    // The library adds Android's status bar, which an edge-to-edge window has counted already.
    top: -(StatusBar.currentHeight ?? 0),
    width: '100%',
    height: '100%',
  },
  unseen: { display: 'none' },
  trigger: { flex: 1 },
  list: {
    overflow: 'hidden',
    borderRadius: radius.md,
    borderColor: colors.line,
    backgroundColor: colors.card,
    ...shadow.floating,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  label: { flex: 1 },
}));
