import { createStyles, spacing } from '../../../theme';

export const useStyles = createStyles(() => ({
  state: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 48,
  },
  texts: { width: '100%', maxWidth: 320, gap: spacing.xs },
  action: { minWidth: 160, maxWidth: '100%' },
}));
