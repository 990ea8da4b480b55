import { createStyles, layout, radii, spacing } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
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
  content: { ...layout.column, gap: spacing.sm, paddingHorizontal: spacing.lg },
  header: layout.row,
  title: { flex: 1, marginLeft: spacing.sm },
}));
