import type {ReactElement} from 'react';
import {Platform, useColorScheme} from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type {DatePickerProps} from '../services';

export function DatePicker({
  value,
  locale,
  confirmLabel,
  cancelLabel,
  ...commonProps
}: DatePickerProps): ReactElement {
  const isDark = useColorScheme() === 'dark';

  if (Platform.OS === 'android') {
    // Android's dialogs take their locale and colours from the app's resources.
    return (
      <DateTimePickerModal
        {...commonProps}
        date={value}
        positiveButton={{label: confirmLabel}}
        negativeButton={{label: cancelLabel}}
      />
    );
  }

  return (
    <DateTimePickerModal
      {...commonProps}
      date={value}
      // A calendar with a time row overflows the smallest iPhones.
      display={commonProps.mode === 'date' ? 'inline' : 'spinner'}
      locale={locale}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      isDarkModeEnabled={isDark}
    />
  );
}
