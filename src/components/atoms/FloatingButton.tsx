import {SHADOWS, SIZES} from '@theme/metrics';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from './IconButton';

interface FloatingButtonProps {
  /** Spoken by screen readers. */
  label: string;
  onPress: () => void;
}

/** `TabScreen` positions it. */
export function FloatingButton(props: FloatingButtonProps): ReactElement {
  return (
    <IconButton
      {...props}
      icon="plus"
      iconSize={30}
      color="onAccent"
      background="accent"
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.floatingButton,
    height: SIZES.floatingButton,
    boxShadow: SHADOWS.floating,
  },
});
