import { createStyles, layout, radii, spacing } from '../../../theme';

export const useStyles = createStyles(() => ({
  pill: {
    ...layout.row,
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
}));
