import { createStyles, radii, spacing } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  separator: { height: spacing.md },
  groupedRow: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  firstGroupedRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastGroupedRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  footer: { paddingVertical: spacing.md },
}));
