import { createStyles } from '../../../theme';

export const useStyles = createStyles(() => ({
  label: { textTransform: 'uppercase', letterSpacing: 0.6 },
}));
