import {useTheme} from '@theme/useTheme';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {Modal, Pressable, StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {ControlBackgroundContext} from '../atoms/ControlBackgroundContext';

export interface OverlayControls {
  isVisible: boolean;
  /** The user asks to close: the backdrop, a swipe, Cancel or Android's Back. */
  onClose: () => void;
  /** The modal has left the screen. Only then can iOS present another modal, screen or share sheet. */
  onClosed?: () => void;
}

interface OverlayProps extends OverlayControls {
  label: string | undefined;
  position: 'flex-end' | 'center';
  children: ReactNode;
}

/**
 * `Modal` calls `onDismiss` on iOS only, but on every platform it unmounts its
 * children when the dismissal is complete.
 */
function DismissalObserver({
  callbackRef,
}: {
  callbackRef: RefObject<(() => void) | undefined>;
}): null {
  useEffect(() => () => callbackRef.current?.(), [callbackRef]);
  return null;
}

/** The modal and backdrop under `Sheet` and `Dialog`. It renders nothing until it first opens. */
export function Overlay({
  isVisible,
  onClose,
  onClosed,
  label,
  position,
  children,
}: OverlayProps): ReactElement | null {
  const {colors} = useTheme();
  const onClosedRef = useRef<() => void>(undefined);
  useLayoutEffect(() => {
    onClosedRef.current = isVisible ? undefined : onClosed;
  });
  const [hasOpened, setHasOpened] = useState(isVisible);
  if (isVisible && !hasOpened) {
    setHasOpened(true);
  }
  if (!hasOpened) {
    return null;
  }
  return (
    <Modal
      visible={isVisible}
      aria-label={label}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}>
      <DismissalObserver callbackRef={onClosedRef} />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.container, {justifyContent: position}]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          testID="overlay-backdrop"
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}]}
        />
        <ControlBackgroundContext value="background">
          {children}
        </ControlBackgroundContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'center'},
});
