import { createStyles, radii, spacing } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  surface: {
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  highlighted: { borderColor: colors.primary },
  content: { padding: spacing.lg, gap: spacing.md },
}));
