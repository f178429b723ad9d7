import {SPACING} from '@theme/metrics';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface ChipGroupProps {
  /** Names a single choice for screen readers. Omit it for a row of filters or suggestions. */
  label?: string;
  children: ReactNode;
}

export function ChipGroup({label, children}: ChipGroupProps): ReactElement {
  return (
    <View
      role={label ? 'radiogroup' : undefined}
      aria-label={label}
      style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small},
});
