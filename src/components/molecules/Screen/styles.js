import { createStyles, layout, spacing } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { ...layout.column, padding: spacing.lg, gap: spacing.md },
  fixedContent: { ...layout.column, flex: 1 },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  footerContent: {
    ...layout.column,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
