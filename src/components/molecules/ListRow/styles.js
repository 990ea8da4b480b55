import { createStyles, layout, spacing } from '../../../theme';

export const useStyles = createStyles(() => ({
  row: {
    ...layout.row,
    minHeight: 60,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
}));
