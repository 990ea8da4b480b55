import { createStyles, layout, radii, sizes, spacing } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tabs: { ...layout.column, flexDirection: 'row', minHeight: sizes.tabBar },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  pressed: { opacity: 0.7 },
  indicator: { ...layout.centered, width: 56, height: 32, borderRadius: radii.pill },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  badge: { position: 'absolute', top: -4, left: 36 },
}));
