import {act, fireEvent, screen} from '@testing-library/react-native';
import type {Entry} from '@domain/records';
import type {Services} from '@services/services';
import {loadHousehold} from './loadHousehold';
import {waitForTabTransition} from './waitForTabTransition';

/** Also waits for the validation, storage and navigation that the press starts. */
async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  const element = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(element));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole('button', name);
}

export function selectRadio(name: string | RegExp): Promise<void> {
  return pressByRole('radio', name);
}

export async function typeText(label: string, text: string): Promise<void> {
  const input = screen
    .getAllByLabelText(label)
    .find(element => 'onChangeText' in element.props);
  if (!input) {
    throw new Error(`No text input has the label "${label}"`);
  }
  await act(async () => fireEvent.changeText(input, text));
}

export async function pickDate(rowName: RegExp, date: Date): Promise<void> {
  await pressButton(rowName);
  await act(async () =>
    fireEvent(screen.getByTestId('date-picker'), 'confirm', date),
  );
}

export async function openTab(name: string): Promise<void> {
  await pressByRole('tab', name);
  await waitForTabTransition();
}

export function openHistory(): Promise<void> {
  return openTab('History');
}

/** `name` is an item of the floating button's menu. */
export async function openNewEntry(name: string): Promise<void> {
  await pressButton('Add an entry');
  await pressButton(new RegExp(`^${name},`));
}

/** `sentence` matches the spoken label of a History row. */
export async function openEntry(sentence: RegExp): Promise<void> {
  await openHistory();
  await pressButton(sentence);
}

/** Returns what a restart would load, oldest first. */
export async function readStoredEntries(
  services: Services,
): Promise<readonly Entry[]> {
  return (await loadHousehold(services)).entries;
}
