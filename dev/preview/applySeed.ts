import type {Services} from '@services/services';
import {seedPhone} from '../testing/seedPhone';

/** With `?seed=NAME` in the address, replaces the stored data with the `PhoneSeed` at `/seeds/NAME`. */
export async function applySeed(services: Services): Promise<void> {
  const url = new URL(location.href);
  const name = url.searchParams.get('seed');
  if (!name) {
    return;
  }
  const response = await fetch(`/seeds/${name}`);
  const seed = await response.json();
  const {keyValueStorage} = services;
  await keyValueStorage.removeMany(await keyValueStorage.getAllKeys());
  await seedPhone(services, seed);
  // A reload then acts as a restart of the app.
  url.searchParams.delete('seed');
  history.replaceState(null, '', url);
}
