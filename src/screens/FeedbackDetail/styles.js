import { createStyles, layout, radii, spacing, typography } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  photo: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.outlineVariant,
  },
  pressed: { opacity: 0.85 },
  expandBadge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.backdrop,
  },
  contactButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // Equal halves, or one per line once large text no longer fits.
  contactButton: { flexGrow: 1, minWidth: '45%' },
  notesHeader: { ...layout.row, flexWrap: 'wrap', justifyContent: 'space-between', minHeight: 18 },
  // Past maxHeight the input scrolls, which keeps the caret above the keyboard.
  notesInput: {
    ...typography.body,
    minHeight: 88,
    maxHeight: 200,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.onSurface,
    textAlignVertical: 'top',
  },
  conflict: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.warningContainer,
  },
  conflictNotes: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.surface },
  conflictLinks: {
    ...layout.row,
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginVertical: -spacing.sm,
  },
}));
