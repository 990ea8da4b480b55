import { createStyles, layout, radii, spacing } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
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
