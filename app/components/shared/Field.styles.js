import { themedStyles } from '../../context/theme';

export default themedStyles(({ colors, radius, size, space, type }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: { borderColor: colors.danger },
  input: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 104,
    // Any higher, and a small phone could not show all of it above the keyboard.
    maxHeight: 168,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
  searchBox: { borderColor: colors.line },
  prompt: { flex: 1 },
  clear: { marginRight: -space.md },
}));
