import { createStyles, layout, spacing } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  banner: { backgroundColor: colors.warningContainer },
  content: {
    ...layout.column,
    ...layout.row,
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
