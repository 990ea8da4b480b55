import { createStyles, layout, radii, spacing } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  unreadDot: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  content: { ...layout.row, flex: 1, flexWrap: 'wrap', gap: spacing.xs },
  author: { flexGrow: 1, flexBasis: 134, minHeight: 44, justifyContent: 'center', gap: 2 },
  rating: { ...layout.row, flexWrap: 'wrap', columnGap: 6 },
}));
