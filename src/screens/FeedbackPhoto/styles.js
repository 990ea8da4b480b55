import { createStyles, layout, radii, spacing } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  screen: {
    ...layout.centered,
    flex: 1,
    overflow: 'hidden',
    padding: spacing.xl,
    backgroundColor: colors.photoBackground,
  },
  closeButton: {
    position: 'absolute',
    left: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.backdrop,
  },
}));
