import { createStyles, layout, radii, sizes } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  stepper: {
    ...layout.row,
    minHeight: sizes.control,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  button: { backgroundColor: 'transparent' },
  value: { minWidth: 28 },
}));
