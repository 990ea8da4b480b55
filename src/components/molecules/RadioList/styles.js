import { createStyles } from '../../../theme';

export const useStyles = createStyles(() => ({
  field: { gap: 6 },
}));
