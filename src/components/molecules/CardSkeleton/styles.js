import { createStyles, layout, spacing } from '../../../theme';

export const useStyles = createStyles(() => ({
  header: { ...layout.row, gap: spacing.md },
  heading: { flex: 1, gap: spacing.sm },
}));
