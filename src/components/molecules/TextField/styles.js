import { createStyles, layout, radii, spacing, typography } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  labelRow: { ...layout.row, flexWrap: 'wrap', justifyContent: 'space-between' },
  inputRow: { justifyContent: 'center' },
  input: { fontSize: typography.body.fontSize, backgroundColor: colors.surface },
  multilineInput: { lineHeight: typography.body.lineHeight },
  outline: { borderRadius: radii.control },
  contentAfterIcon: { marginLeft: 30 },
  contentBeforeButton: { marginRight: 36 },
  // Past maxHeight the input scrolls, which keeps the caret above the keyboard.
  multilineContent: {
    minHeight: 112,
    maxHeight: 240,
    // Keeps scrolled text off the outline.
    marginVertical: 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlign: 'auto',
  },
  tallContent: { minHeight: 180 },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  button: { position: 'absolute', right: spacing.xs },
}));
