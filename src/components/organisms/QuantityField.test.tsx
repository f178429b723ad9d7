import {renderComponent} from '@dev/testing/renderComponent';
import {NUMBER_LIMITS} from '@domain/limits';
import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {QuantityField} from './QuantityField';

function BagsField({
  initialText,
  error,
}: {
  initialText: string;
  error?: string;
}) {
  const [text, setText] = useState(initialText);
  return (
    <QuantityField
      label="Bags burned"
      tone="consumption"
      limits={NUMBER_LIMITS.consumptionBags}
      value={text}
      parsedValue={Number(text) || null}
      onChangeText={setText}
      error={error}
    />
  );
}

it.each([
  ['Increase', '1', '1.5'],
  ['Decrease', '1', '0.5'],
  ['Increase', '1.2', '1.5'],
  ['Decrease', '1.2', '1'],
  ['Increase', '', '0.5'],
  ['Decrease', 'abc', '0.5'],
  ['Decrease', '250', '100'],
])('%s changes "%s" to "%s"', (name, initialText, expected) => {
  renderComponent(<BagsField initialText={initialText} />);

  fireEvent.press(screen.getByRole('button', {name}));

  expect(screen.getByLabelText('Bags burned')).toHaveDisplayValue(expected);
});

it.each([
  ['Decrease', '0.5'],
  ['Increase', '100'],
])('disables %s at %s', (name, initialText) => {
  renderComponent(<BagsField initialText={initialText} />);

  expect(screen.getByRole('button', {name})).toBeDisabled();
});

it('keeps text as it is typed', () => {
  renderComponent(<BagsField initialText="1" />);

  fireEvent.changeText(screen.getByLabelText('Bags burned'), '2,');

  expect(screen.getByLabelText('Bags burned')).toHaveDisplayValue('2,');
});

it('shows its error as an alert', () => {
  renderComponent(<BagsField initialText="" error="Enter a number" />);

  expect(screen.getByRole('alert', {name: 'Enter a number'})).toBeOnTheScreen();
});
