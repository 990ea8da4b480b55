import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  block: { backgroundColor: colors.outlineVariant },
}));
