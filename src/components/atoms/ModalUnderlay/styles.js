import { createStyles } from '../../../theme';

export const useStyles = createStyles(() => ({ underlay: { flex: 1 } }));
