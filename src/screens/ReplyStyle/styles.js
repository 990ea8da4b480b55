import { createStyles, layout, radii, spacing } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  example: { gap: spacing.sm, marginTop: spacing.xs },
  exampleLabel: { marginLeft: spacing.xs },
  review: { gap: spacing.xs },
  reviewer: { ...layout.row, flexWrap: 'wrap', columnGap: spacing.sm },
  reply: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
}));
