import { createStyles, layout, radii, sizes, spacing } from '../../theme';

const CORNER_WIDTH = 4;
const CORNER_RADIUS = 20;

export const useStyles = createStyles(({ colors }) => ({
  viewfinder: {
    flex: 1,
    margin: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.cameraBackground,
  },
  frameArea: { ...layout.centered, flex: 1, padding: spacing.xl },
  frame: { height: '100%', maxHeight: 232, aspectRatio: 1 },
  corner: { position: 'absolute', width: '22%', height: '22%', borderColor: colors.onBrand },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: CORNER_RADIUS,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
    borderTopRightRadius: CORNER_RADIUS,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderBottomLeftRadius: CORNER_RADIUS,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
    borderBottomRightRadius: CORNER_RADIUS,
  },
  controls: { ...layout.row, gap: spacing.sm, padding: spacing.md },
  message: { flex: 1 },
  hint: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.cameraOverlay,
  },
  torch: { backgroundColor: colors.cameraOverlay },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexBasis: 136 },
}));
