import {openTab, pressButton} from './entryActions';

/** Opens the Settings tab, then presses the buttons with `names` in order. */
export async function openSettings(
  ...names: (string | RegExp)[]
): Promise<void> {
  await openTab('Settings');
  for (const name of names) {
    await pressButton(name);
  }
}
