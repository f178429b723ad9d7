import {listLocationIds} from '@domain/entries';
import type {CatalogItem, Entry} from '@domain/records';
import {getEntryGrams, toCents} from '@domain/units';
import {i18n} from '@i18n/i18n';
import {memoize} from '../memoize';
import type {ReportContext} from './report';

export type ColumnName =
  'date' | 'kind' | 'location' | 'bagType' | 'bags' | 'weight' | 'price';

/** `details` are the supplier and the note, which get a line of their own. */
export type EntryCells = Record<ColumnName | 'details', string>;

function getNamesById(items: readonly CatalogItem[]): Map<string, string> {
  return new Map(items.map(item => [item.id, item.name]));
}

/** Returns a function that formats an entry's cells. Each distinct date and quantity is formatted once. */
export function createEntryFormatter({
  content,
  formatter,
}: ReportContext): (entry: Entry) => EntryCells {
  const kindNames = i18n.getFixedT(formatter.language)('entryKinds', {
    returnObjects: true,
  });
  const locationNames = getNamesById(content.locations);
  const bagTypeNames = getNamesById(content.bagTypes);
  const formatDate = memoize(formatter.formatDayWithYear);
  const formatWeight = memoize(formatter.formatWeight);
  const formatBags = memoize(formatter.formatNumber);
  const formatStockChange = memoize((bags: number) =>
    formatter.formatNumber(bags, {isSigned: true}),
  );

  return entry => {
    const {kind, bags} = entry;
    const purchase = kind === 'purchase' ? entry : null;
    return {
      date: formatDate(entry.day),
      kind: kindNames[kind],
      location: listLocationIds(entry)
        .map(id => locationNames.get(id))
        .join(' → '),
      bagType: bagTypeNames.get(entry.bagTypeId) ?? '',
      bags:
        kind === 'transfer'
          ? formatBags(bags)
          : formatStockChange(kind === 'consumption' ? -bags : bags),
      weight: formatWeight(Math.abs(getEntryGrams(entry))),
      price: purchase
        ? formatter.formatMoney(toCents(purchase.totalPrice))
        : '',
      details: [purchase?.supplier, entry.note].filter(Boolean).join(' · '),
    };
  };
}
