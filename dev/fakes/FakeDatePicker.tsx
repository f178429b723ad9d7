import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {DatePickerProps} from '@services/services';

/** A test picks a date with `fireEvent(screen.getByTestId('date-picker'), 'confirm', date)`. */
export function FakeDatePicker({
  isVisible,
}: DatePickerProps): ReactElement | null {
  return isVisible ? <View testID="date-picker" /> : null;
}
