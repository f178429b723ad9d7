import {SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {Text} from '../../atoms/Text';
import {HollowPoint} from './HollowPoint';
import {LINE_WIDTH, POINT_RADIUS, type LineStyle} from './lineStyles';

const SAMPLE_WIDTH = 28;

export interface LegendItem extends LineStyle {
  label: string;
  /** Shows a `HollowPoint` in place of the line. */
  isHollow?: boolean;
}

function LineSample({
  color,
  dashPattern,
  hasSquarePoints,
}: LineStyle): ReactElement {
  const {colors} = useTheme();
  const pointSize = 2 * POINT_RADIUS;
  return (
    <Svg width={SAMPLE_WIDTH} height={pointSize}>
      <Line
        x2={SAMPLE_WIDTH}
        y1={POINT_RADIUS}
        y2={POINT_RADIUS}
        stroke={colors[color]}
        strokeWidth={LINE_WIDTH}
        strokeDasharray={dashPattern}
      />
      <Rect
        x={SAMPLE_WIDTH - pointSize}
        width={pointSize}
        height={pointSize}
        rx={hasSquarePoints ? 0 : POINT_RADIUS}
        fill={colors[color]}
      />
    </Svg>
  );
}

export function ChartLegend({items}: {items: LegendItem[]}): ReactElement {
  return (
    <View style={styles.legend}>
      {items.map(({label, isHollow, ...lineStyle}) => (
        <View key={label} style={styles.item}>
          {isHollow ? (
            <HollowPoint color={lineStyle.color} />
          ) : (
            <LineSample {...lineStyle} />
          )}
          <Text variant="caption" color="secondaryText" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.gap,
    rowGap: SPACING.tiny,
  },
  item: {flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%'},
  label: {flexShrink: 1},
});
