import {
  MOTION_DURATION_MS,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {Text} from '../../atoms/Text';
import {Touchable} from '../../atoms/Touchable';
import {useAnnouncement} from '../../atoms/useAnnouncement';
import {CountdownBar} from './CountdownBar';
import {UNDO_TIMEOUT_MS, type ToastContent} from './showToast';
import {useToastClearance} from './toastClearance';

interface ToastCardProps {
  content: ToastContent;
  onHide: () => void;
}

export function ToastCard({
  content: {message, onUndo},
  onHide,
}: ToastCardProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const clearance = useToastClearance();
  const keyboardHeight = useKeyboardState(({height}) => height);
  const marginBottom = keyboardHeight + clearance.bottom + SPACING.gap;
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(() => {
    opacity.set(withTiming(1, {duration: MOTION_DURATION_MS}));
  }, [opacity]);
  useAnnouncement(message);
  return (
    <View style={[styles.column, {marginBottom}]}>
      <Animated.View
        style={[
          styles.card,
          fadeStyle,
          {backgroundColor: colors.toast, marginRight: clearance.right},
        ]}>
        <Text
          role="alert"
          weight="semiBold"
          color="onHero"
          maxFontSizeMultiplier={1.5}
          style={styles.message}>
          {message}
        </Text>
        {onUndo && (
          <>
            <Touchable
              onPress={() => {
                onHide();
                onUndo();
              }}
              style={styles.undoButton}>
              <Text weight="bold" color="accent" maxFontSizeMultiplier={1.5}>
                {t('actions.undo')}
              </Text>
            </Touchable>
            <CountdownBar durationMs={UNDO_TIMEOUT_MS} />
          </>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: SIZES.contentWidth,
    paddingHorizontal: SPACING.gutter,
    pointerEvents: 'box-none',
  },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.gap,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADII.button,
    overflow: 'hidden',
    boxShadow: SHADOWS.floating,
  },
  message: {flexGrow: 1, flexBasis: 84, paddingVertical: SPACING.small},
  undoButton: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
  },
});
