import type {Entry} from '@domain/records';
import type {HoldingKey} from '@domain/stock';
import type {Formatter} from '@i18n/formatter';

/** The fields that every entry form has, as typed. A move's `locationId` is its source. */
export interface EntryValues extends HoldingKey {
  bags: string;
  /** Milliseconds since the Unix epoch. */
  time: number;
  note: string;
}

export function mapEntryToValues(
  entry: Entry,
  formatter: Formatter,
): EntryValues {
  return {
    bags: formatter.formatEditableNumber(Math.abs(entry.bags)),
    time: entry.time,
    locationId:
      entry.kind === 'transfer' ? entry.fromLocationId : entry.locationId,
    bagTypeId: entry.bagTypeId,
    note: entry.note ?? '',
  };
}
