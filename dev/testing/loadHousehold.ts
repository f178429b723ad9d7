import type {Household} from '@domain/household';
import type {Services} from '@services/services';
import {reopenTestStore} from './openTestStore';

/** Returns what the app that `renderApp` launched has persisted. */
export async function loadHousehold(services: Services): Promise<Household> {
  return (await reopenTestStore(services)).getState().household;
}
