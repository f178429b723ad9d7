import {
  getDefaultNormalizer,
  screen,
  within,
} from '@testing-library/react-native';
import type {StoredRecord} from '@domain/records';
import {openTab} from './entryActions';
import {buildPurchase} from './recordBuilders';
import {renderApp} from './renderApp';

export const PALLET = buildPurchase('2026-10-05', {bags: 66, totalPrice: 462});
export const JULY_PURCHASE = buildPurchase('2026-07-10', {
  bags: 132,
  totalPrice: 792,
});

export async function openStatistics(
  records: StoredRecord[],
  now?: string,
): Promise<void> {
  await renderApp({records, now});
  await openTab('Statistics');
}

/** No-break spaces are returned as ordinary ones. */
export function listButtonLabels(cardName: string): string[] {
  return within(screen.getByTestId(`${cardName}-card`))
    .getAllByRole('button')
    .map(button => getDefaultNormalizer()(button.props.accessibilityLabel));
}
