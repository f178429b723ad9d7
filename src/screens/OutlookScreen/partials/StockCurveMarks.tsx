import {LINE_WIDTH} from '@components/organisms/charts/lineStyles';
import {PLOT_HEIGHT, type Plot} from '@components/organisms/charts/plot';
import type {CurvePoint} from '@domain/forecast/stockCurve';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, G, Polygon, Polyline} from 'react-native-svg';
import type {Outlook} from '../selectors';

export const PROJECTION_DASH_PATTERN: [number, number] = [6, 4];
const MARKER_RADIUS = 5;
/** Room for the marker at the plot's edges. */
const MARGIN = MARKER_RADIUS + 1;

interface StockCurveMarksProps {
  outlook: Outlook;
  plot: Plot;
}

export function StockCurveMarks({
  outlook: {curve, bagGrams},
  plot,
}: StockCurveMarksProps): ReactElement {
  const {colors} = useTheme();

  function getPosition({day, grams}: CurvePoint): {cx: number; cy: number} {
    return {
      cx: plot.getX(day - curve.range.firstDay),
      cy: plot.getY(grams / bagGrams),
    };
  }

  function formatPoints(points: CurvePoint[]): string {
    return points
      .map(getPosition)
      .map(({cx, cy}) => `${cx.toFixed(1)},${cy.toFixed(1)}`)
      .join(' ');
  }

  const baseline = curve.past.map(({day}) => ({day, grams: 0})).reverse();
  // The cold curve follows the axis once it is empty.
  const coldEnd = curve.mild
    .slice(curve.cold.length)
    .map(({day}) => ({day, grams: 0}));
  const rangeOutline = [
    ...curve.mild,
    ...[...curve.cold, ...coldEnd].reverse(),
  ];
  const todayPoint = curve.past.at(-1);
  const lineProps = {
    fill: 'none',
    strokeWidth: LINE_WIDTH,
    strokeLinejoin: 'round',
  } as const;

  return (
    <Svg
      width={plot.width + 2 * MARGIN}
      height={PLOT_HEIGHT + 2 * MARGIN}
      style={styles.canvas}>
      <G transform={`translate(${MARGIN} ${MARGIN})`}>
        <Polygon
          points={formatPoints([...curve.past, ...baseline])}
          fill={colors.purchaseChart}
          fillOpacity={0.14}
        />
        <Polygon
          points={formatPoints(rangeOutline)}
          fill={colors.consumption}
          fillOpacity={0.2}
        />
        <Polyline
          {...lineProps}
          points={formatPoints(curve.past)}
          stroke={colors.purchaseChart}
        />
        <Polyline
          {...lineProps}
          points={formatPoints(curve.likely)}
          stroke={colors.consumption}
          strokeDasharray={PROJECTION_DASH_PATTERN}
        />
        {todayPoint && (
          <Circle
            {...getPosition(todayPoint)}
            r={MARKER_RADIUS}
            fill={colors.purchaseChart}
          />
        )}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: {position: 'absolute', top: -MARGIN, left: -MARGIN},
});
