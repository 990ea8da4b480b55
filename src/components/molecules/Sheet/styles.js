import { createStyles, layout, radii, spacing } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  content: { ...layout.column, gap: spacing.md, paddingHorizontal: spacing.lg },
  // The negative margins align the Close icon, not its touch target, with the content.
  header: {
    ...layout.row,
    marginTop: spacing.xs,
    marginRight: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  title: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
}));
