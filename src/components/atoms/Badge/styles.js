import { createStyles, layout, radii } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  badge: {
    ...layout.centered,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  inverted: { backgroundColor: colors.onPrimary },
}));
