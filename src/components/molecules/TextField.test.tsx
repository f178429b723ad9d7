import {renderComponent} from '@dev/testing/renderComponent';
import {fireEvent, screen} from '@testing-library/react-native';
import {TextField} from './TextField';

it('masks a password until it is revealed', () => {
  renderComponent(<TextField label="Password" isPassword />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', {name: 'Show password'}));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

it('replaces its hint with its error', () => {
  renderComponent(
    <TextField label="Name" hint="Up to 30 characters" error="Enter a name" />,
  );

  expect(screen.getByRole('alert', {name: 'Enter a name'})).toBeOnTheScreen();
  expect(screen.queryByText('Up to 30 characters')).toBeNull();
});
