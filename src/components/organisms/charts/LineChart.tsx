import {useTheme} from '@theme/useTheme';
import isDeepEqual from 'fast-deep-equal';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {LineChart as GiftedLineChart} from 'react-native-gifted-charts';
import {createAxisScale, type AxisScaleOptions} from '@domain/axisScale';
import {ChartFrame, type ChartSlots} from './ChartFrame';
import {getMarkProps, MARKS_STYLE} from './giftedChartProps';
import {HollowPoint} from './HollowPoint';
import {LINE_WIDTH, POINT_RADIUS, type LineStyle} from './lineStyles';

/** Points of a longer line would merge, and hide the line. */
const MAX_MARKED_POINT_COUNT = 30;

export interface LinePoint {
  slotIndex: number;
  value: number;
}

export interface Line extends LineStyle {
  /** In ascending order of slot. Slots between them may be missing. */
  points: LinePoint[];
  /** A value that is still growing. It is drawn hollow and not joined to the line. */
  runningPoint?: LinePoint;
}

export interface LineChartData extends ChartSlots {
  /** The first is drawn on top. */
  lines: Line[];
  scaleOptions?: AxisScaleOptions;
}

/** Renders again only when the content of its props changes. */
export const LineChart = memo(function LineChart({
  lines,
  scaleOptions,
  ...slots
}: LineChartData): ReactElement {
  const {colors} = useTheme();
  const scale = createAxisScale(
    lines
      .flatMap(({points, runningPoint}) => points.concat(runningPoint ?? []))
      .map(({value}) => value),
    scaleOptions,
  );
  // gifted-charts invents values for empty slots and fails on an empty line, so it gets only real points, each with its x.
  const dataSet = lines
    .filter(({points}) => points.length > 0)
    .reverse()
    .map(({points, color, dashPattern, hasSquarePoints}) => ({
      data: points.map(({slotIndex, value}) => ({
        x: slotIndex,
        labelComponent: () => null,
        value: value - scale.min,
      })),
      color: colors[color],
      strokeDashArray: dashPattern,
      dataPointsColor: colors[color],
      dataPointsShape: hasSquarePoints ? 'rectangular' : 'circular',
      hideDataPoints: points.length > MAX_MARKED_POINT_COUNT,
    }));

  return (
    <ChartFrame {...slots} scale={scale}>
      {plot => (
        <>
          {dataSet.length > 0 && (
            <View style={MARKS_STYLE}>
              <GiftedLineChart
                // gifted-charts keeps its old paths when only dataSet changes.
                key={JSON.stringify(dataSet)}
                {...getMarkProps(plot, scale)}
                dataSet={dataSet}
                xOffset={0}
                xScale={plot.slotWidth}
                // Each point adds `spacing` to the canvas, which is a bitmap on a phone.
                spacing={0}
                endSpacing={plot.width}
                initialSpacing={plot.getX(0)}
                thickness={LINE_WIDTH}
                dataPointsRadius={POINT_RADIUS}
                dataPointsWidth={2 * POINT_RADIUS}
                dataPointsHeight={2 * POINT_RADIUS}
              />
            </View>
          )}
          {lines.map(
            ({color, runningPoint}) =>
              runningPoint && (
                <HollowPoint
                  key={color}
                  color={color}
                  center={{
                    x: plot.getX(runningPoint.slotIndex),
                    y: plot.getY(runningPoint.value),
                  }}
                />
              ),
          )}
        </>
      )}
    </ChartFrame>
  );
}, isDeepEqual);
