import { createStyles, layout, radii, sizes, spacing, typography } from '../../theme';

export const PLOT_HEIGHT = 120;
export const AXIS_LABEL_WIDTH = 30;
export const RATING_DETAILS_MIN_WIDTH = 130;
export const TOPIC_COLUMN_MIN_WIDTH = 132;

const spreadRow = { ...layout.row, flexWrap: 'wrap', justifyContent: 'space-between' };

export const useStyles = createStyles(({ colors }) => ({
  ratingRow: {
    ...layout.row,
    flexWrap: 'wrap',
    paddingVertical: spacing.md,
    columnGap: spacing.lg,
  },
  ratingDetails: { ...spreadRow, flexGrow: 1, flexShrink: 1, gap: 6 },
  ratingPlaceholder: { flex: 1, gap: spacing.sm },
  ratingTotals: { gap: 2, flexShrink: 1 },
  change: { alignItems: 'center', gap: 2 },
  inlineChange: { ...layout.row, flexWrap: 'wrap', width: '100%', columnGap: 6 },

  chartCard: { padding: 0, gap: 0, overflow: 'hidden' },
  chartContent: { padding: spacing.lg, paddingBottom: spacing.md, gap: spacing.sm },
  headingRow: { ...spreadRow, columnGap: spacing.sm },
  chart: { height: PLOT_HEIGHT + 44 },
  axisLabel: { ...typography.caption, fontSize: 12, color: colors.onSurfaceVariant },
  monthColumns: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: AXIS_LABEL_WIDTH,
    flexDirection: 'row',
  },
  monthColumn: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
    borderRadius: radii.tile,
  },
  // The negative margin keeps a point at 5.0 inside the highlight.
  selectedMonthColumn: { marginTop: -spacing.xs, backgroundColor: colors.primaryContainer },
  pressed: { opacity: 0.6 },
  selection: { ...layout.row, borderRadius: radii.control, backgroundColor: colors.background },
  selectionTexts: { flex: 1, paddingVertical: spacing.xs },
  benchmarkRow: { gap: spacing.sm, paddingRight: spacing.sm },

  topicsHeader: { ...spreadRow, marginRight: -spacing.md, marginBottom: -spacing.xs },
  topicColumns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  topicColumn: { flex: 1 },
  topicCard: { flexGrow: 1, padding: 0, paddingBottom: spacing.sm, overflow: 'hidden' },
  topicHeading: { paddingTop: spacing.lg, paddingBottom: 2 },
  topicRow: { minHeight: sizes.touchTarget, gap: 6, paddingVertical: 9 },
  topicTexts: { ...layout.row, gap: spacing.sm },
  topicLabel: { flex: 1 },
  bar: { height: 6, minWidth: 6, borderRadius: radii.pill },
  columnInset: { paddingHorizontal: spacing.lg },
}));
