import { createStyles, layout } from '../../../theme';

export const useStyles = createStyles(() => ({
  row: { ...layout.row, gap: 1 },
}));
