import { createStyles, layout, radii, sizes, spacing } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  toneField: { gap: 6 },
  tones: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tone: {
    ...layout.row,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.control,
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  checkedTone: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  pressed: { opacity: 0.7 },

  example: { gap: spacing.sm },
  exampleLabel: { marginTop: spacing.sm },
  review: { gap: spacing.xs },
  reviewer: { ...layout.row, flexWrap: 'wrap', columnGap: spacing.sm },
  reply: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
}));
