import {MOTION_DURATION_MS} from '@theme/metrics';
import {useEffect, useMemo} from 'react';
import {
  PanResponder,
  type GestureResponderHandlers,
  type ViewStyle,
} from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

const HIDDEN_OFFSET = 240;
const DRAG_START_DISTANCE = 6;
const DISMISS_DISTANCE = 80;
const TIMING = {duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic)};

interface SheetMotion {
  panelStyle: AnimatedStyle<ViewStyle>;
  dragHandlers: GestureResponderHandlers;
}

/** Slides a sheet in and out, and closes it on a downward drag. */
export function useSheetMotion(
  isVisible: boolean,
  onClose: () => void,
): SheetMotion {
  const offset = useSharedValue(HIDDEN_OFFSET);

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : HIDDEN_OFFSET, TIMING));
  }, [isVisible, offset]);

  const {panHandlers} = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onMoveShouldSetPanResponder: (_event, {dy}) => dy > DRAG_START_DISTANCE,
        onPanResponderMove: (_event, {dy}) => offset.set(Math.max(dy, 0)),
        onPanResponderEnd(_event, {dy}) {
          offset.set(withTiming(0, TIMING));
          if (dy > DISMISS_DISTANCE) {
            onClose();
          }
        },
      }),
    [offset, onClose],
  );

  const panelStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  return {panelStyle, dragHandlers: panHandlers};
}
