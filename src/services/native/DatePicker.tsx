import type {ReactElement} from 'react';
import {Platform, useColorScheme} from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {DatePickerProps} from '../services';

const MIN_BOTTOM_MARGIN = 10;

export function DatePicker({
  value,
  locale,
  confirmLabel,
  cancelLabel,
  ...commonProps
}: DatePickerProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const insets = useSafeAreaInsets();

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
      // The library infers a home indicator from screen sizes that end at the iPhone 15.
      modalStyleIOS={{marginBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN)}}
      // The default is portrait only, on an iPad too.
      modalPropsIOS={{supportedOrientations: ['portrait', 'landscape']}}
    />
  );
}
