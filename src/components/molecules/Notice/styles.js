import { createStyles, radii, spacing } from '../../../theme';

export const useStyles = createStyles(() => ({
  notice: { padding: spacing.md, gap: spacing.md, borderRadius: radii.control },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  texts: { flex: 1, gap: 2, paddingTop: 1 },
}));
