import { createStyles, layout, radii, sizes, spacing } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  topicBar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  topicBarContent: {
    ...layout.column,
    ...layout.row,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  topicChip: { flexShrink: 1, borderRadius: radii.pill },
  topicChipContent: {
    ...layout.row,
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  topicChipLabel: { flexShrink: 1 },
}));
