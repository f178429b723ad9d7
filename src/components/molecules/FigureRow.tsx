import {SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from '../atoms/Text';

export interface Figure {
  label: string;
  /** A second line under the label, such as the factors of `value`. */
  detail?: string;
  value: string;
}

interface FigureRowProps extends Figure {
  size?: 'compact' | 'regular' | 'result';
}

const MIN_LABEL_WIDTH = 100;

const TEXT_PROPS_BY_SIZE = {
  compact: {
    label: {variant: 'caption', color: 'secondaryText'},
    value: {variant: 'label', weight: 'bold'},
  },
  regular: {label: {weight: 'medium'}, value: {variant: 'row'}},
  result: {label: {variant: 'row'}, value: {variant: 'heading'}},
} as const;

/** A label and its value. The value moves to a line of its own when both do not fit. */
export function FigureRow({
  label,
  detail,
  value,
  size = 'regular',
}: FigureRowProps): ReactElement {
  const textProps = TEXT_PROPS_BY_SIZE[size];
  const {fontScale} = useWindowDimensions();
  return (
    <View accessible style={styles.row}>
      <View style={[styles.labels, {flexBasis: MIN_LABEL_WIDTH * fontScale}]}>
        <Text {...textProps.label}>{label}</Text>
        {detail ? (
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text {...textProps.value} isTabular style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.small,
  },
  labels: {flexGrow: 1, flexShrink: 1},
  value: {maxWidth: '100%'},
});
