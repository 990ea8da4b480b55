import { createStyles, layout, radii } from '../../../theme';

export const useStyles = createStyles(() => ({
  small: { ...layout.centered, width: 36, height: 36, borderRadius: radii.tile },
  medium: { ...layout.centered, width: 44, height: 44, borderRadius: radii.control },
  large: { ...layout.centered, width: 80, height: 80, borderRadius: radii.pill },
}));
