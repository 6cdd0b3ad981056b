import { themedStyles } from '../../context/theme';

// What the screens of this folder lay out alike.
export default themedStyles(({ space }) => ({
  column: { gap: 10, paddingHorizontal: space.md },
  sections: { paddingTop: space.sm, paddingBottom: space.xs },
  spaced: { paddingTop: space.sm },
  chips: { paddingBottom: space.xs },
  headerButtons: { flexDirection: 'row' },
  grow: { flexGrow: 1, paddingHorizontal: space.sm },
  fill: { flex: 1 },
  centred: { alignItems: 'center' },
}));
