import {SIZES, SPACING} from '@theme/metrics';
import {StyleSheet} from 'react-native';

export const screenStyles = StyleSheet.create({
  fill: {flex: 1},
  /** The full width on a phone, centred on a tablet. */
  column: {alignSelf: 'center', width: '100%', maxWidth: SIZES.contentWidth},
  content: {gap: SPACING.gap, paddingHorizontal: SPACING.gutter},
});
