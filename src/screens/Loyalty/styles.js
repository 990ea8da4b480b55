import { createStyles, radii, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  face: { padding: spacing.lg, gap: spacing.lg, borderRadius: radii.card },
  faceHeader: { flexDirection: 'row', gap: spacing.md },
  faceTexts: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', gap: spacing.md },
  figure: { flex: 1, paddingVertical: spacing.md },
}));
