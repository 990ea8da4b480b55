import { createStyles, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  sectionLabel: { marginTop: spacing.sm, marginBottom: -spacing.xs },
  preview: { flexDirection: 'row', alignItems: 'flex-start' },
  previewTexts: { flex: 1, gap: 2 },
  pastUpdate: { gap: spacing.sm },
  pastUpdateHeader: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  pastUpdateTitle: { flex: 1 },
}));
