import { createStyles, radii, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  hero: { gap: spacing.xs, padding: spacing.xl, borderRadius: radii.card },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  figure: { flexGrow: 1, flexBasis: '40%' },
  value: { fontSize: 34, lineHeight: 42 },
  change: { alignItems: 'flex-start' },
}));
