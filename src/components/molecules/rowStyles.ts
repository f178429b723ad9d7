import {SIZES, SPACING} from '@theme/metrics';
import {StyleSheet} from 'react-native';

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: SIZES.row,
  },
  /** The value moves below the label when both do not fit on one line. */
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  padded: {paddingVertical: SPACING.small + 2},
  text: {maxWidth: '100%'},
  error: {paddingBottom: SPACING.gap},
});
