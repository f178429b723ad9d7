import {SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

interface FieldErrorProps {
  /** Nothing is rendered without it. */
  message: string | undefined;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({
  message,
  style,
}: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={[styles.error, style]}>
      <Icon name="alert-circle-outline" size={18} color="dangerText" />
      <Text variant="label" color="dangerText" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {flexDirection: 'row', gap: SPACING.tiny + 2},
  message: {flex: 1},
});
