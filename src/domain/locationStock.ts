import {isInUse} from './catalog';
import type {BagType, Location} from './records';
import {getStockQuantity, type Quantity, type Stock} from './stock';

export interface LocationStock extends Quantity {
  location: Location;
  /** The bag types whose count here is not zero. */
  bagTypeStocks: {bagType: BagType; bags: number}[];
  /** Of the total weight. Null unless several locations hold stock and none is negative. */
  share: number | null;
}

/** Lists the active locations, and the archived ones that are not empty. */
export function listLocationStocks(
  locations: readonly Location[],
  bagTypes: readonly BagType[],
  stock: Stock,
): LocationStock[] {
  const hasNegativeHolding = stock.holdings.some(({grams}) => grams < 0);
  return locations
    .filter(location => isInUse(location, stock))
    .map(location => {
      const locationId = location.id;
      const quantity = getStockQuantity(stock, {locationId});
      const hasShare =
        !hasNegativeHolding &&
        quantity.grams > 0 &&
        quantity.grams < stock.grams;
      return {
        ...quantity,
        location,
        bagTypeStocks: bagTypes
          .map(bagType => ({
            bagType,
            bags: getStockQuantity(stock, {locationId, bagTypeId: bagType.id})
              .bags,
          }))
          .filter(({bags}) => bags !== 0),
        share: hasShare ? quantity.grams / stock.grams : null,
      };
    });
}
