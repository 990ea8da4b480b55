import { createStyles, radii, sizes } from '../../../theme';

export const useStyles = createStyles(() => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: 0,
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.38 },
}));
