/**
 * The marks of the Home charts. Figures and labels are ordinary text beside
 * them, so the charts are hidden from screen readers and take no touches.
 */
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {VictoryBar, VictoryPie} from 'victory-native';
import type {Tone} from '../../../components';
import {useTheme} from '../../../theme/useTheme';
import {
  DONUT_SIZE,
  DONUT_THICKNESS,
  STACKED_BAR_HEIGHT,
  useStyles,
} from '../HomeScreen.styles';

/** Bar charts are drawn this wide and stretched, so they paint without being measured. */
const VIEW_BOX_WIDTH = 324;
const COLUMN_WIDTH = 44;
const COLUMN_RADIUS = 8;
const SEGMENT_GAP = 2;

interface ChartProps {
  values: {value: number; tone: Tone}[];
}

interface ColumnChartProps extends ChartProps {
  height: number;
}

const MARK_STYLE = {
  data: {
    fill: ({datum}: {datum?: {fill: string}}) => datum?.fill ?? 'none',
    strokeWidth: 0,
  },
};

/** The values above zero with their colours, or one neutral mark if there are none. */
function useShares({values}: ChartProps) {
  const {tones, colors} = useTheme();
  const shares = values
    .filter(({value}) => value > 0)
    .map(({value, tone}) => ({y: value, fill: tones[tone].accent}));
  return shares.length > 0 ? shares : [{y: 1, fill: colors.panelInset}];
}

export function DonutChart(props: ChartProps) {
  const styles = useStyles();
  const shares = useShares(props);
  return (
    <View aria-hidden style={styles.chartLayer}>
      <Svg width={DONUT_SIZE} height={DONUT_SIZE}>
        <VictoryPie
          standalone={false}
          width={DONUT_SIZE}
          height={DONUT_SIZE}
          padding={0}
          innerRadius={DONUT_SIZE / 2 - DONUT_THICKNESS}
          padAngle={2}
          data={shares}
          labels={() => null}
          style={MARK_STYLE}
        />
      </Svg>
    </View>
  );
}

/** A value above zero is always tall enough to show its rounded top. */
export function getColumnHeight(
  value: number,
  {values, height}: ColumnChartProps,
): number {
  if (value === 0) {
    return 0;
  }
  const maxValue = Math.max(...values.map(entry => entry.value));
  return Math.max(COLUMN_RADIUS, (value / maxValue) * height);
}

export function ColumnChart({values, height}: ColumnChartProps) {
  const styles = useStyles();
  const {tones} = useTheme();
  const columns = values
    .map(({value, tone}, index) => ({
      x: index + 0.5,
      y: getColumnHeight(value, {values, height}),
      fill: tones[tone].accent,
    }))
    .filter(({y}) => y > 0);
  return (
    <View aria-hidden style={[styles.chartLayer, styles.columnChart]}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${height}`}
        preserveAspectRatio="none">
        <VictoryBar
          standalone={false}
          width={VIEW_BOX_WIDTH}
          height={height}
          padding={0}
          domain={{x: [0, values.length], y: [0, height]}}
          barWidth={COLUMN_WIDTH}
          cornerRadius={{top: COLUMN_RADIUS}}
          data={columns}
          style={MARK_STYLE}
        />
      </Svg>
    </View>
  );
}

export function StackedBar(props: ChartProps) {
  const shares = useShares(props);
  const total = shares.reduce((sum, {y}) => sum + y, 0);
  // Each segment is at least a dot. The remaining width is shared in proportion.
  const sharedWidth =
    VIEW_BOX_WIDTH +
    SEGMENT_GAP -
    shares.length * (STACKED_BAR_HEIGHT + SEGMENT_GAP);
  const segments = [];
  let start = 0;
  for (const {y, fill} of shares) {
    const end = Math.min(
      VIEW_BOX_WIDTH,
      start + STACKED_BAR_HEIGHT + (y / total) * sharedWidth,
    );
    segments.push({x: 0.5, y0: start, y: end, fill});
    start = end + SEGMENT_GAP;
  }
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={STACKED_BAR_HEIGHT}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${STACKED_BAR_HEIGHT}`}
        preserveAspectRatio="none">
        <VictoryBar
          horizontal
          standalone={false}
          width={VIEW_BOX_WIDTH}
          height={STACKED_BAR_HEIGHT}
          padding={0}
          domain={{x: [0, 1], y: [0, VIEW_BOX_WIDTH]}}
          barWidth={STACKED_BAR_HEIGHT}
          cornerRadius={{
            top: STACKED_BAR_HEIGHT / 2,
            bottom: STACKED_BAR_HEIGHT / 2,
          }}
          data={segments}
          style={MARK_STYLE}
        />
      </Svg>
    </View>
  );
}
