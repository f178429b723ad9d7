import type {ColorName} from '@theme/colors';
import {MOTION_DURATION_MS, RADII} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  /** Spoken by screen readers. Without it, the bar is decorative. */
  label?: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  color = 'primary',
  style,
}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, {duration: MOTION_DURATION_MS}),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {backgroundColor: colors.muted}, style]}>
      <Animated.View
        style={[styles.track, {backgroundColor: colors[color]}, widthStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 6, borderRadius: RADII.pill, overflow: 'hidden'},
});
