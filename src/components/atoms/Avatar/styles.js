import { createStyles, layout, radii } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  avatar: {
    ...layout.centered,
    width: 44,
    height: 44,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
}));
