import {SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {ChartText} from './ChartText';

export interface TooltipContent {
  title: string;
  /** One value is shown beside the title and above the plot; several are listed inside the plot. */
  values: string[];
}

interface ChartTooltipProps extends TooltipContent {
  /** The distance from the chart's left edge to the selected slot. */
  x: number;
  chartWidth: number;
}

export function ChartTooltip({
  title,
  values,
  x,
  chartWidth,
}: ChartTooltipProps): ReactElement {
  const {colors} = useTheme();
  const isList = values.length > 1;
  const bubble = (
    <View
      style={[
        styles.bubble,
        !isList && styles.inlineBubble,
        {backgroundColor: colors.toast},
      ]}>
      <ChartText color="accent" weight="semiBold">
        {title}
      </ChartText>
      {values.map(value => (
        <ChartText key={value} color="onHero" weight="bold" isTabular={isList}>
          {value}
        </ChartText>
      ))}
    </View>
  );

  if (isList) {
    // The list takes the wider side of the slot, and leaves the slot's points visible.
    const position: ViewStyle =
      x > chartWidth / 2
        ? {
            left: -SPACING.gap,
            right: chartWidth - x + SPACING.small,
            alignItems: 'flex-end',
          }
        : {
            left: x + SPACING.small,
            right: -SPACING.gap,
            alignItems: 'flex-start',
          };
    return (
      <View aria-hidden style={[styles.layer, position]}>
        {bubble}
      </View>
    );
  }
  // Dividing the free space in proportion to x keeps the bubble over the slot and inside the chart, unmeasured.
  return (
    <View aria-hidden style={[styles.layer, styles.row]}>
      <View style={{flexGrow: x}} />
      {bubble}
      <View style={{flexGrow: Math.max(chartWidth - x - SPACING.small, 0)}} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', top: 0, pointerEvents: 'none'},
  row: {left: 0, right: 0, flexDirection: 'row'},
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 9,
  },
  inlineBubble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.small,
  },
});
