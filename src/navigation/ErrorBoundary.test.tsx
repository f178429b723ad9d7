import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import '@i18n/i18n';
import {ErrorBoundary} from './ErrorBoundary';

let isBroken;

function Child() {
  if (isBroken) {
    throw new Error('Render failed');
  }
  return <Text>Content</Text>;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  isBroken = true;
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
    {wrapper: SafeAreaProvider},
  );
});

afterEach(() => jest.restoreAllMocks());

test('a render error shows the failure screen', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('retrying renders the children again', () => {
  isBroken = false;

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
