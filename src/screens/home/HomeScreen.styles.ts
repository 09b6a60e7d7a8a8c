import {createStyles} from '../../theme/createStyles';

export const DONUT_SIZE = 120;
export const DONUT_THICKNESS = 18;
export const COLUMN_CHART_HEIGHTS = {phone: 58, desk: 140};
export const STACKED_BAR_HEIGHT = 10;

const MIN_PANEL_WIDTH = 320;
const COLUMN_COUNT_HEIGHT = 26;
const DOT_SIZE = 10;

export const useStyles = createStyles(({colors, radius, sizes, spacing}) => ({
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_PANEL_WIDTH,
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  // Panels that share a row are equally tall, and their content is centred.
  panelContent: {flexGrow: 1, justifyContent: 'center'},
  donut: {
    width: DONUT_SIZE,
    height: DONUT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chartLayer: {position: 'absolute', pointerEvents: 'none'},
  columnChart: {top: COLUMN_COUNT_HEIGHT, left: 0, right: 0},
  column: {flex: 1, gap: spacing.xs, borderRadius: radius.inset},
  columnCount: {height: COLUMN_COUNT_HEIGHT},
  legendTarget: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radius.header,
  },
  legendPill: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    borderRadius: radius.dialog,
    backgroundColor: colors.panelInset,
  },
  stackedBar: {height: STACKED_BAR_HEIGHT},
  legendDot: {width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill},
}));
