import { createStyles, layout, radii, spacing } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  hero: { paddingBottom: radii.sheet + spacing.sm, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.onBrandDecoration,
  },
  topCircle: { top: -230, right: -150, width: 420, height: 420 },
  bottomCircle: { bottom: -90, left: -70, width: 220, height: 220 },
  brand: { ...layout.centered, gap: spacing.xs, padding: spacing.lg },
  logoTile: {
    ...layout.centered,
    width: 76,
    height: 76,
    marginBottom: spacing.sm,
    borderRadius: 22,
    backgroundColor: colors.onBrand,
  },
  logo: { width: 52, height: 52 },
  sheet: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  form: { ...layout.column, maxWidth: 480, gap: spacing.lg, padding: spacing.xl },
  actions: { gap: spacing.xs },
}));
