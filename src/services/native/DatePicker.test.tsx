import DateTimePicker from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {DatePicker} from './DatePicker';

const INSETS = {top: 62, bottom: 34, left: 0, right: 0};

function renderDatePicker(overrides = {}) {
  const props = {
    isVisible: true,
    mode: 'date',
    value: new Date(2026, 10, 3),
    maximumDate: new Date(2026, 10, 4),
    locale: 'fr',
    confirmLabel: 'Valider',
    cancelLabel: 'Annuler',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <DatePicker {...props} />
    </SafeAreaInsetsContext>,
  );
  return props;
}

beforeEach(() => {
  jest.useFakeTimers();
  // The modal library still passes datetimepicker's deprecated onChange.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test('confirms the date that the user selected', () => {
  const {onConfirm} = renderDatePicker();
  const selectedDate = new Date(2026, 9, 28);

  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'change',
    {type: 'set'},
    selectedDate,
  );
  fireEvent.press(screen.getByRole('button', {name: 'Valider'}));

  expect(onConfirm).toHaveBeenCalledWith(selectedDate);
});

test('cancels with the translated button', () => {
  const {onCancel} = renderDatePicker();

  fireEvent.press(screen.getByRole('button', {name: 'Annuler'}));

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test.each([
  ['date', 'inline'],
  ['datetime', 'spinner'],
])('shows mode %s as the %s picker on iOS', (mode, display) => {
  const {value, maximumDate} = renderDatePicker({mode});

  expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
    mode,
    display,
    value,
    maximumDate,
    locale: 'fr',
  });
});

test('keeps its buttons above the home indicator', () => {
  renderDatePicker();

  const {modalStyleIOS} = screen.UNSAFE_getByType(DateTimePickerModal).props;
  expect(modalStyleIOS.marginBottom).toBe(INSETS.bottom);
});

test('opens in landscape on an iPad', () => {
  renderDatePicker();

  const {supportedOrientations} = screen.UNSAFE_getByType(Modal).props;
  expect(supportedOrientations).toContain('landscape');
});

test("translates the buttons of Android's dialog", () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  renderDatePicker({isVisible: false});

  expect(screen.UNSAFE_getByType(DateTimePickerModal).props).toMatchObject({
    positiveButton: {label: 'Valider'},
    negativeButton: {label: 'Annuler'},
  });
});
