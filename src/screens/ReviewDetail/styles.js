import { createStyles, layout, radii, spacing } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  translationToggle: {
    alignSelf: 'flex-start',
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.sm,
  },
  topics: { ...layout.row, flexWrap: 'wrap', gap: 6 },
  replyHeading: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  replyText: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  links: {
    ...layout.row,
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
}));
