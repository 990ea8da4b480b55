import { createStyles, layout, spacing } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { ...layout.column, flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  // Cancels the EmptyState's bottom padding, so that both actions form one group.
  secondaryAction: { alignSelf: 'center', minWidth: 160, marginTop: -40 },
}));
