import { createStyles, layout, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  toolbar: { ...layout.column, padding: spacing.lg, paddingBottom: spacing.xs },
}));
