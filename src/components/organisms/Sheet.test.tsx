import {renderComponent} from '@dev/testing/renderComponent';
import {fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {Button} from '../atoms/Button';
import {Sheet} from './Sheet';
import {useOverlay} from './useOverlay';

function Menu({onEdit}: {onEdit: () => void}) {
  const menu = useOverlay();
  return (
    <>
      <Button label="Open" onPress={menu.open} />
      <Sheet {...menu.props} title="Menu">
        <Button label="Edit" onPress={() => menu.closeAndRun(onEdit)} />
      </Sheet>
    </>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', {name}));
}

function openMenu(onEdit = jest.fn()) {
  renderComponent(<Menu onEdit={onEdit} />);
  pressButton('Open');
  return onEdit;
}

it.each([
  ['the close button', () => pressButton('Close')],
  [
    'the backdrop',
    () =>
      fireEvent.press(
        screen.getByTestId('overlay-backdrop', {includeHiddenElements: true}),
      ),
  ],
  [
    "Android's Back",
    () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'),
  ],
])('closes on %s', (_name, dismiss) => {
  openMenu();

  dismiss();

  expect(screen.queryByText('Menu')).toBeNull();
});

it('runs a follow-up action after its content has left the screen', () => {
  const onEdit = openMenu(jest.fn(() => screen.queryByText('Menu')));

  pressButton('Edit');

  expect(onEdit).toHaveReturnedWith(null);
});

it('does not repeat a follow-up action on the next close', () => {
  const onEdit = openMenu();
  pressButton('Edit');

  pressButton('Open');
  pressButton('Close');

  expect(onEdit).toHaveBeenCalledTimes(1);
});

it('does not report a close when it is unmounted while open', () => {
  const onClosed = jest.fn();
  renderComponent(
    <Sheet isVisible title="Menu" onClose={jest.fn()} onClosed={onClosed}>
      {null}
    </Sheet>,
  );

  screen.unmount();

  expect(onClosed).not.toHaveBeenCalled();
});
