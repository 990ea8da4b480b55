import { createStyles, layout, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  stampsRow: { ...layout.row, gap: spacing.md, paddingVertical: spacing.sm },
  stampsTexts: { flex: 1 },
}));
