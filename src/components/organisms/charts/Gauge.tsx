import type {ColorName} from '@theme/colors';
import {useTheme} from '@theme/useTheme';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-progress';

const SIZE = 104;
const THICKNESS = 11;

interface GaugeProps {
  /** The ring is full from 1. */
  ratio: number;
  color: ColorName;
  /** Spoken by screen readers in place of `children`. */
  label: string;
  /** Shown inside the ring. */
  children: ReactNode;
}

export function Gauge({
  ratio,
  color,
  label,
  children,
}: GaugeProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View accessible role="img" aria-label={label}>
      <Circle
        animated={false}
        progress={Math.min(ratio, 1)}
        size={SIZE}
        thickness={THICKNESS}
        borderWidth={0}
        // A round cap would draw a dot at 0.
        strokeCap={ratio > 0 ? 'round' : 'butt'}
        color={colors[color]}
        unfilledColor={colors.muted}
        fill="none"
      />
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: {alignItems: 'center', justifyContent: 'center'},
});
