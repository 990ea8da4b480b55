import { createStyles, layout, radii, sizes, spacing } from '../../../theme';

export const useStyles = createStyles(() => ({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  content: { ...layout.row, justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
}));
