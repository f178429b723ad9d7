import {renderComponent} from '@dev/testing/renderComponent';
import {parseIsoDate} from '@domain/calendar';
import {fireEvent, screen} from '@testing-library/react-native';
import {DateRow} from './DateRow';

it('reports the picked date and closes the picker', () => {
  const onChange = jest.fn();
  const pickedDate = new Date(2027, 0, 9, 7, 30);
  renderComponent(
    <DateRow
      label="When"
      mode="datetime"
      today={parseIsoDate('2027-01-11')}
      value={new Date(2027, 0, 11, 18, 5)}
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByRole('button', {name: 'When, Today, 18:05'}));
  fireEvent(screen.getByTestId('date-picker'), 'confirm', pickedDate);

  expect(onChange).toHaveBeenCalledWith(pickedDate);
  expect(screen.queryByTestId('date-picker')).toBeNull();
});
