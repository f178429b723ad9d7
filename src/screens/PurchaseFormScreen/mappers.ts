import {getLocalDate} from '@domain/calendar';
import type {ExactTotal, PriceBasis} from '@domain/priceInput';
import type {Purchase} from '@domain/records';
import type {Formatter} from '@i18n/formatter';
import {
  mapEntryToValues,
  type EntryValues,
} from '../shared/entryForm/entryValues';

export const PRICE_DECIMAL_COUNT = 2;
/** Noon stays on its day if the time zone changes while the form is open. */
const DATE_HOUR = 12;

export interface PurchaseValues extends EntryValues {
  price: string;
  priceBasis: PriceBasis;
  exactTotal: ExactTotal | null;
  supplier: string;
}

export function mapPurchaseToValues(
  purchase: Purchase,
  formatter: Formatter,
): PurchaseValues {
  return {
    ...mapEntryToValues(purchase, formatter),
    time: getLocalDate(purchase.day, DATE_HOUR).getTime(),
    price: formatter.formatEditableNumber(
      purchase.totalPrice,
      PRICE_DECIMAL_COUNT,
    ),
    priceBasis: 'total',
    exactTotal: null,
    supplier: purchase.supplier ?? '',
  };
}
