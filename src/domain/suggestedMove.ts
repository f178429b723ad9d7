import {filterActive} from './catalog';
import type {Location, Transfer, TransferFields} from './records';
import {getStockQuantity, type Stock} from './stock';

export type Move = Pick<TransferFields, 'fromLocationId' | 'toLocationId'>;

/**
 * Repeats the last move, else starts where the most bags are. `fromLocationId`
 * overrides the source and may be archived. Null without two locations.
 */
export function suggestMove(
  locations: readonly Location[],
  stock: Stock,
  lastMove: Transfer | undefined,
  fromLocationId: string | undefined,
): Move | null {
  function countBags(location: Location): number {
    return getStockQuantity(stock, {locationId: location.id}).bags;
  }
  const fullestFirst = filterActive(locations).sort(
    (first, second) => countBags(second) - countBags(first),
  );
  const source =
    locations.find(({id}) => id === fromLocationId) ??
    fullestFirst.find(({id}) => id === lastMove?.fromLocationId) ??
    fullestFirst[0];
  const destinations = fullestFirst.filter(location => location !== source);
  const destination =
    destinations.find(({id}) => id === lastMove?.toLocationId) ??
    destinations.at(-1);
  return source && destination
    ? {fromLocationId: source.id, toLocationId: destination.id}
    : null;
}
