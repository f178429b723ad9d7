import {renderComponent} from '@dev/testing/renderComponent';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {showToast, showUndoToast} from './showToast';
import {ToastCard} from './ToastCard';
import {ToastHost} from './ToastHost';

function advanceTime(milliseconds: number) {
  act(() => jest.advanceTimersByTime(milliseconds));
}

function queryUndoButton() {
  return screen.queryByRole('button', {name: 'Undo'});
}

beforeEach(() => {
  jest.useFakeTimers();
  renderComponent(<ToastHost />);
});

afterEach(() => jest.useRealTimers());

it('announces its message', () => {
  act(() => showToast('Purchase saved'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Purchase saved',
  );
});

it('stays above the keyboard', () => {
  const keyboardHeight = 300;
  jest.mocked(useKeyboardState).mockReturnValueOnce(keyboardHeight);

  act(() => showToast('Code sent'));

  const {style} = screen.UNSAFE_getByType(ToastCard).findByType(View).props;
  expect(StyleSheet.flatten(style).marginBottom).toBeGreaterThan(
    keyboardHeight,
  );
});

it('calls onUndo and hides on Undo', () => {
  const onUndo = jest.fn();
  act(() => showUndoToast('Entry deleted', onUndo));

  fireEvent.press(queryUndoButton()!);

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(queryUndoButton()).toBeNull();
});

it('offers Undo for five seconds', () => {
  act(() => showUndoToast('Entry deleted', jest.fn()));

  advanceTime(4999);
  expect(queryUndoButton()).toBeOnTheScreen();

  advanceTime(1);
  expect(queryUndoButton()).toBeNull();
});

it('gives a second toast its own action and timeout', () => {
  const onFirstUndo = jest.fn();
  const onSecondUndo = jest.fn();
  act(() => showUndoToast('Entry deleted', onFirstUndo));
  advanceTime(4000);
  act(() => showUndoToast('Entry deleted', onSecondUndo));
  advanceTime(4000);

  fireEvent.press(queryUndoButton()!);

  expect(onFirstUndo).not.toHaveBeenCalled();
  expect(onSecondUndo).toHaveBeenCalledTimes(1);
});
