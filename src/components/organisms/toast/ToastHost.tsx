import {MOTION_DURATION_MS} from '@theme/metrics';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {TOAST_TYPE, type ToastContent} from './showToast';
import {ToastCard} from './ToastCard';

const CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader could still reach Undo.
  [TOAST_TYPE]: ({isVisible, props, hide}: ToastConfigParams<ToastContent>) =>
    isVisible ? (
      <ToastCard key={props.id} content={props} onHide={hide} />
    ) : null,
};

/** Render it once, after the navigator. */
export function ToastHost(): ReactElement {
  const duration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  return (
    <Toast
      config={CONFIG}
      type={TOAST_TYPE}
      position="bottom"
      bottomOffset={0}
      // The library avoids the keyboard on iOS only; ToastCard does on both platforms.
      avoidKeyboard={false}
      animationConfig={{type: 'timing', duration}}
    />
  );
}
