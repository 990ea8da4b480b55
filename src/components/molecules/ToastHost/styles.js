import { createStyles, layout, radii, spacing } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  toast: {
    ...layout.row,
    width: '92%',
    maxWidth: 480,
    gap: spacing.md,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px -8px ${colors.backdrop}`,
  },
  pressed: { backgroundColor: colors.background },
  message: { flex: 1 },
}));
