import { createStyles, spacing } from '../../../theme';

export const useStyles = createStyles(() => ({
  section: { gap: spacing.sm },
  label: { marginTop: spacing.sm },
  card: { padding: 0, gap: 0, overflow: 'hidden' },
}));
