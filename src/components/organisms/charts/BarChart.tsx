import type {ColorName} from '@theme/colors';
import {MOTION_DURATION_MS} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import isDeepEqual from 'fast-deep-equal';
import {memo, useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart as GiftedBarChart} from 'react-native-gifted-charts';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {createAxisScale} from '@domain/axisScale';
import {ChartFrame, type ChartSlots} from './ChartFrame';
import {getMarkProps, MARKS_STYLE} from './giftedChartProps';
import {PLOT_HEIGHT} from './plot';

const BAR_WIDTH_RATIO = 0.6;
const MAX_BAR_WIDTH = 36;
/** Keeps a small value visible beside a large one. */
const MIN_BAR_HEIGHT = 3;

export interface BarChartData extends Omit<ChartSlots, 'slotCount'> {
  /** One for each slot, none negative. */
  values: number[];
}

/** Renders again only when the content of its props changes. */
export const BarChart = memo(function BarChart({
  values,
  color,
  ...slots
}: BarChartData & {color: ColorName}): ReactElement {
  const {colors} = useTheme();
  const scale = createAxisScale(values);

  // gifted-charts animates a bar once and then ignores its value, so its bars are static and their
  // container grows. withTiming respects Reduce Motion.
  const growth = useSharedValue(0);
  useEffect(() => {
    growth.set(withTiming(1, {duration: 2 * MOTION_DURATION_MS}));
  }, [growth]);
  const growthStyle = useAnimatedStyle(() => ({
    transform: [{scaleY: growth.get()}],
  }));

  return (
    <ChartFrame {...slots} slotCount={values.length} scale={scale}>
      {plot => {
        const barWidth = Math.min(
          plot.slotWidth * BAR_WIDTH_RATIO,
          MAX_BAR_WIDTH,
        );
        const spacing = plot.slotWidth - barWidth;
        return (
          values.length > 0 && (
            <Animated.View style={[styles.bars, growthStyle]}>
              <View style={[MARKS_STYLE, {marginLeft: spacing / 2}]}>
                <GiftedBarChart
                  {...getMarkProps(plot, scale)}
                  data={values.map(value => ({
                    value,
                    frontColor: value > 0 ? colors[color] : colors.muted,
                  }))}
                  barWidth={barWidth}
                  spacing={spacing}
                  initialSpacing={0}
                  minHeight={MIN_BAR_HEIGHT}
                  barBorderTopLeftRadius={barWidth / 4}
                  barBorderTopRightRadius={barWidth / 4}
                  disablePress
                />
              </View>
            </Animated.View>
          )
        );
      }}
    </ChartFrame>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  bars: {height: PLOT_HEIGHT, transformOrigin: 'bottom'},
});
