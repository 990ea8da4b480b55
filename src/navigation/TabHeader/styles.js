import { createStyles, layout, radii, sizes, spacing } from '../../theme';

// The switcher's touch target extends upwards over the title.
const SWITCHER_OVERLAP = 28;

export const useStyles = createStyles(({ colors }) => ({
  row: {
    ...layout.column,
    ...layout.row,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1, alignItems: 'flex-start' },
  switcher: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    marginTop: -SWITCHER_OVERLAP,
    paddingTop: SWITCHER_OVERLAP,
    paddingRight: spacing.xl,
  },
  pressed: { opacity: 0.7 },
  location: { ...layout.row, maxWidth: '100%', minHeight: 24, gap: 6 },
  locationName: { flexShrink: 1 },
  locationRow: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  selectedLocationRow: { backgroundColor: colors.primaryContainer },
}));
