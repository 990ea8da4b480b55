import { createStyles, layout, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  rating: { ...layout.row, gap: spacing.xs },
  ratingValue: { minWidth: 26 },
  chevron: { width: 18, marginRight: -spacing.xs },
}));
