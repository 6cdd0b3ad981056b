import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, space, type }) => ({
  field: { alignSelf: 'center', width: '100%', maxWidth: 380 },
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
  },
  next: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view that is any fainter.
  input: {
    ...type.input,
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
}));
