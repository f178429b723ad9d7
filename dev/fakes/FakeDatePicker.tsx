import {createElement, type ReactElement} from 'react';
import type {DatePickerProps} from '@services/services';

/** A test picks a date with `fireEvent(screen.getByTestId('date-picker'), 'confirm', date)`. */
export function FakeDatePicker({
  isVisible,
}: DatePickerProps): ReactElement | null {
  // Not imported from react-native, which Node cannot load, so that commands can use the fakes.
  return isVisible ? createElement('View', {testID: 'date-picker'}) : null;
}
