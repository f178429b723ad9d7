import {renderComponent} from '@dev/testing/renderComponent';
import {fireEvent, screen} from '@testing-library/react-native';
import {PickerRow} from './PickerRow';

const OPTIONS = [
  {value: 'garage', label: 'Garage'},
  {value: 'cellar', label: 'Cellar'},
];

function openPicker() {
  const onChange = jest.fn();
  renderComponent(
    <PickerRow
      label="Location"
      options={OPTIONS}
      value="garage"
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('button', {name: 'Location, Garage'}));
  return onChange;
}

it('marks the selected option', () => {
  openPicker();

  expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
    'Garage',
  );
});

it('reports the chosen option and closes', () => {
  const onChange = openPicker();

  fireEvent.press(screen.getByRole('radio', {name: 'Cellar'}));

  expect(onChange).toHaveBeenCalledWith('cellar');
  expect(screen.queryByRole('radio')).toBeNull();
});
