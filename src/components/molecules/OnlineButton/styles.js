import { createStyles, spacing } from '../../../theme';

export const useStyles = createStyles(() => ({
  container: { gap: spacing.sm },
}));
