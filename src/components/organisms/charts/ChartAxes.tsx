import {SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChartText} from './ChartText';
import {PLOT_HEIGHT, type LabelBox} from './plot';

const TICK_ROW_HEIGHT = 24;
/** Lets a label with wide letters exceed its estimated width without wrapping. */
const LABEL_OVERFLOW = 12;

interface ChartAxesProps {
  /** Lowest first. */
  ticks: {text: string; y: number}[];
  labelBoxes: LabelBox[];
  /** The space to the left of the plot. */
  axisWidth: number;
}

/** Draws the grid and both axes' labels around the plot, which is its parent. */
export function ChartAxes({
  ticks,
  labelBoxes,
  axisWidth,
}: ChartAxesProps): ReactElement {
  const {colors} = useTheme();
  return (
    <>
      {ticks.map(({text, y}, index) => (
        <View
          key={text}
          style={[
            styles.tickRow,
            {top: y - TICK_ROW_HEIGHT / 2, left: -axisWidth - LABEL_OVERFLOW},
          ]}>
          <ChartText
            align="right"
            style={[styles.tick, {width: axisWidth + LABEL_OVERFLOW}]}>
            {text}
          </ChartText>
          <View
            style={[
              styles.gridLine,
              {backgroundColor: index === 0 ? colors.border : colors.divider},
            ]}
          />
        </View>
      ))}
      {labelBoxes.map(({text, left, width}) => (
        <ChartText
          key={left}
          align="center"
          style={[
            styles.label,
            {left: left - LABEL_OVERFLOW / 2, width: width + LABEL_OVERFLOW},
          ]}>
          {text}
        </ChartText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tickRow: {
    position: 'absolute',
    right: 0,
    height: TICK_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  tick: {paddingRight: SPACING.small},
  gridLine: {flex: 1, height: 1},
  label: {position: 'absolute', top: PLOT_HEIGHT + SPACING.small},
});
