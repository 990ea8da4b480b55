import { createStyles, layout, radii, sizes, spacing } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  accessory: { ...layout.row, gap: spacing.sm },

  balanceCard: { overflow: 'hidden' },
  balanceHeader: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  name: { flexGrow: 1, flexShrink: 1 },

  celebration: {
    ...layout.centered,
    position: 'absolute',
    inset: 0,
    paddingHorizontal: spacing.lg,
  },
  burst: { ...layout.centered, marginBottom: spacing.sm },
  gift: {
    ...layout.centered,
    width: 68,
    height: 68,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrand,
  },
  particle: {
    position: 'absolute',
    width: 12,
    height: 6,
    borderRadius: 2,
    backgroundColor: colors.onBrand,
  },
  gold: { backgroundColor: colors.star },

  rewardRow: {
    ...layout.row,
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  rewardRowAvailable: {
    borderColor: colors.successContainer,
    backgroundColor: colors.successContainer,
  },
  // Takes nearly all free space on a shared line; a wrapped button fills its own.
  rewardLabel: { ...layout.row, flexGrow: 100, gap: spacing.sm, paddingLeft: spacing.xs },
  rewardTexts: { flexShrink: 1 },
  redeemButton: { flexGrow: 1 },

  historyLabel: { marginTop: spacing.sm, marginBottom: -spacing.xs },
  historyRow: { paddingRight: spacing.xs, paddingVertical: spacing.sm, minHeight: 64 },

  lastAction: {
    ...layout.row,
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.successContainer,
  },
  lastActionText: { flex: 1, paddingVertical: spacing.xs },
  stampRow: { flexDirection: 'row', gap: spacing.sm },
  stampButton: { flex: 1 },
}));
