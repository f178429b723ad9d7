import type {ViewStyle} from 'react-native';
import type {AxisScale} from '@domain/axisScale';
import {PLOT_HEIGHT, type Plot} from './plot';

/** The space above the plot in which gifted-charts may draw, so that a point at the maximum is whole. */
const TOP_OVERFLOW = 10;

interface MarkProps {
  width: number;
  height: number;
  maxValue: number;
  yAxisExtraHeight: number;
  yAxisLabelWidth: number;
  yAxisThickness: number;
  xAxisThickness: number;
  endSpacing: number;
  hideAxesAndRules: boolean;
  disableScroll: boolean;
  animationDuration: number;
}

/**
 * The props that make a gifted-charts chart draw only its marks, from `scale.min` upwards. Its own
 * axis divides the maximum into equal parts, which is not round and fails when every value is 0.
 */
export function getMarkProps(plot: Plot, scale: AxisScale): MarkProps {
  return {
    width: plot.width,
    height: PLOT_HEIGHT,
    maxValue: scale.max - scale.min,
    yAxisExtraHeight: TOP_OVERFLOW,
    yAxisLabelWidth: 0,
    yAxisThickness: 0,
    xAxisThickness: 0,
    endSpacing: 0,
    hideAxesAndRules: true,
    disableScroll: true,
    // Its entrance animations run on the JavaScript thread for seconds, even without isAnimated.
    animationDuration: 0,
  };
}

/** Aligns a chart that has those props with the plot. */
export const MARKS_STYLE: ViewStyle = {marginTop: -TOP_OVERFLOW};
