import type {ReactElement} from 'react';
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

/** The library's slide crosses the tab bar, where the toast would take a tap. `ToastCard` fades in instead. */
const NO_SLIDE = {type: 'timing', duration: 0} as const;

/** Render it once, after the navigator. */
export function ToastHost(): ReactElement {
  return (
    <Toast
      config={CONFIG}
      type={TOAST_TYPE}
      position="bottom"
      bottomOffset={0}
      // The library avoids the keyboard on iOS only; ToastCard does on both platforms.
      avoidKeyboard={false}
      animationConfig={NO_SLIDE}
    />
  );
}
