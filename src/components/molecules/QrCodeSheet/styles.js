import { createStyles, radii, spacing } from '../../../theme';

const CODE_SIZE = 248;

export const useStyles = createStyles(({ colors }) => ({
  content: { gap: spacing.lg },
  code: {
    alignSelf: 'center',
    width: CODE_SIZE,
    height: CODE_SIZE,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.card,
    backgroundColor: colors.qrBackground,
  },
}));
