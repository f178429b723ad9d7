import {useFormatter} from '@i18n/FormatterContext';
import {SIZES, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Touchable} from '../../atoms/Touchable';
import type {AxisScale} from '@domain/axisScale';
import {ChartAxes} from './ChartAxes';
import {ChartTooltip, type TooltipContent} from './ChartTooltip';
import {
  CHARACTER_WIDTH,
  createPlot,
  layOutLabels,
  listTapAreas,
  MAX_CHART_FONT_SCALE,
  PLOT_HEIGHT,
  type AxisLabel,
  type Plot,
} from './plot';

const TOOLTIP_SPACE = 38;
const LABEL_SPACE = 24;

/** The exact figures of one slot, shown on a tap and spoken by screen readers. */
export interface Readout extends TooltipContent {
  slotIndex: number;
}

export interface ChartSlots {
  slotCount: number;
  labels: AxisLabel[];
  /** In ascending order of slot. */
  readouts: Readout[];
  /** The slot whose readout shows until the user taps another. */
  defaultSlotIndex?: number;
}

interface ChartFrameProps extends ChartSlots {
  scale: AxisScale;
  /** Draws the marks. */
  children: (plot: Plot) => ReactNode;
}

/** The axes, tooltip and tap areas that every chart shares. */
export function ChartFrame({
  scale,
  slotCount,
  labels,
  readouts,
  defaultSlotIndex,
  children,
}: ChartFrameProps): ReactElement {
  const {colors} = useTheme();
  const {formatNumber, formatEditableNumber} = useFormatter();
  const window = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const [tappedSlotIndex, setTappedSlotIndex] = useState<number>();

  // Until it is measured, the chart assumes a card that fills the screen's column.
  const width =
    measuredWidth ??
    Math.min(window.width, SIZES.contentWidth) - 4 * SPACING.gutter;
  const fontScale = Math.min(window.fontScale, MAX_CHART_FONT_SCALE);
  const characterWidth = CHARACTER_WIDTH * fontScale;
  function formatTick(tick: number): string {
    return scale.decimalCount === 0
      ? formatNumber(tick)
      : formatEditableNumber(tick, scale.decimalCount);
  }
  const axisWidth = formatTick(scale.max).length * characterWidth + SPACING.gap;
  const plot = createPlot(width - axisWidth, slotCount, scale);
  const plotTop =
    defaultSlotIndex === undefined ? SPACING.small : TOOLTIP_SPACE * fontScale;
  const selection = readouts.find(
    ({slotIndex}) => slotIndex === (tappedSlotIndex ?? defaultSlotIndex),
  );

  return (
    <View
      style={{height: plotTop + PLOT_HEIGHT + LABEL_SPACE * fontScale}}
      onLayout={({nativeEvent: {layout}}) => {
        // A hidden tab reports a width of 0.
        if (layout.width > 0 && layout.width !== width) {
          setMeasuredWidth(layout.width);
        }
      }}>
      <View aria-hidden style={[styles.plot, {top: plotTop, left: axisWidth}]}>
        <ChartAxes
          ticks={scale.ticks.map(tick => ({
            text: formatTick(tick),
            y: plot.getY(tick),
          }))}
          labelBoxes={layOutLabels(labels, plot, characterWidth)}
          axisWidth={axisWidth}
        />
        {selection && (
          <View
            style={[
              styles.guide,
              {
                top: SPACING.gutter - plotTop,
                left: plot.getX(selection.slotIndex) - 1,
                backgroundColor: colors.border,
              },
            ]}
          />
        )}
        {children(plot)}
      </View>
      {selection && (
        <ChartTooltip
          {...selection}
          x={axisWidth + plot.getX(selection.slotIndex)}
          chartWidth={width}
        />
      )}
      {listTapAreas(readouts, plot).map(({readout, left, width}) => (
        <Touchable
          key={readout.slotIndex}
          aria-label={`${readout.title}: ${readout.values.join(', ')}`}
          onPress={() =>
            setTappedSlotIndex(
              readout === selection ? undefined : readout.slotIndex,
            )
          }
          style={[styles.tapArea, {left: axisWidth + left, width}]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    position: 'absolute',
    right: 0,
    height: PLOT_HEIGHT,
    pointerEvents: 'none',
  },
  guide: {position: 'absolute', bottom: 0, width: 2},
  tapArea: {position: 'absolute', top: 0, bottom: 0},
});
