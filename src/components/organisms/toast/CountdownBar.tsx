import {useTheme} from '@theme/useTheme';
import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

export function CountdownBar({durationMs}: {durationMs: number}): ReactElement {
  const {colors} = useTheme();
  const remainingRatio = useSharedValue(1);

  useEffect(() => {
    // The bar shows the remaining time, so Reduce Motion must not empty it at once.
    remainingRatio.set(
      withTiming(0, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [durationMs, remainingRatio]);

  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: remainingRatio.get()}],
  }));
  return (
    <Animated.View
      style={[styles.bar, {backgroundColor: colors.accent}, scaleStyle]}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
  },
});
