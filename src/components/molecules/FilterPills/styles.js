import { createStyles, layout, radii, sizes, spacing } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  scroll: layout.column,
  options: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  target: { flexGrow: 1, minWidth: 56, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  pill: {
    ...layout.row,
    justifyContent: 'center',
    minHeight: 40,
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
