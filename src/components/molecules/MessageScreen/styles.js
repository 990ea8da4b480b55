import { createStyles, layout, spacing } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { ...layout.column, flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
}));
