import { createStyles, layout, radii, spacing } from '../../../theme';

const circle = { ...layout.centered, position: 'absolute', inset: 0, borderRadius: radii.pill };

export const useStyles = createStyles(({ colors }) => ({
  grid: { gap: spacing.md, marginHorizontal: -spacing.xs },
  row: { flexDirection: 'row' },
  cell: { alignItems: 'center', paddingHorizontal: spacing.xs },
  dot: { width: '100%', maxWidth: 50, aspectRatio: 1 },
  outline: {
    ...circle,
    margin: 1,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  outlineOnBrand: { borderColor: colors.onBrandOutline },
  fill: { ...circle, backgroundColor: colors.primary },
}));
