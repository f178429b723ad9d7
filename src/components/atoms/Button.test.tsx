import {fireEvent, render, screen} from '@testing-library/react-native';
import {Button} from './Button';

it('ignores a press while it is busy', () => {
  const onPress = jest.fn();
  render(<Button label="Save" isBusy onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', {name: 'Save', busy: true}));

  expect(onPress).not.toHaveBeenCalled();
});
