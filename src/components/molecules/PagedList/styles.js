import { createStyles, spacing } from '../../../theme';

export const useStyles = createStyles(() => ({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  separator: { height: spacing.md },
  footer: { paddingVertical: spacing.md },
}));
