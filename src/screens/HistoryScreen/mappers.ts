import type {Day} from '@domain/calendar';
import {listLocationIds} from '@domain/entries';
import type {BagType, Entry, Location} from '@domain/records';
import {getEntryGrams, toCents} from '@domain/units';
import type {Formatter} from '@i18n/formatter';
import {i18n} from '@i18n/i18n';
import {MISSING_VALUE} from '@i18n/numberFormatter';

interface EntryRowContext {
  formatter: Formatter;
  today: Day;
  locationsById: ReadonlyMap<string, Location>;
  bagTypesById: ReadonlyMap<string, BagType>;
}

export interface EntryRowText {
  title: string;
  /** Undefined unless the household has several bag types. */
  bagTypeName: string | undefined;
  subtitle: string;
  quantity: string;
  /** A purchase's price, or any other entry's weight. */
  detail: string;
  /** What a screen reader speaks. */
  sentence: string;
}

export function mapEntryToRowText(
  entry: Entry,
  {formatter, today, locationsById, bagTypesById}: EntryRowContext,
): EntryRowText {
  const t = i18n.getFixedT(formatter.language, [
    'history',
    'entries',
    'sync',
  ] as const);
  // A sync can deliver an entry before its location.
  const locationNames = listLocationIds(entry).map(
    id => locationsById.get(id)?.name ?? MISSING_VALUE,
  );
  const [location, destination] = locationNames;
  const bagTypeName =
    bagTypesById.size > 1 ? bagTypesById.get(entry.bagTypeId)?.name : undefined;
  const purchase = entry.kind === 'purchase' ? entry : null;
  const totalCents = purchase && toCents(purchase.totalPrice);
  const price = formatter.formatMoney(totalCents);
  const date = formatter.formatRelativeDay(entry.day, today);
  const time = purchase ? null : formatter.formatTime(entry.time);
  const pricePerBag = t('entries:price.perBagValue', {
    price: formatter.formatMoney(totalCents && totalCents / entry.bags),
  });
  const quantity = formatter.formatBags(
    entry.kind === 'consumption' ? -entry.bags : entry.bags,
    {isSigned: entry.kind !== 'transfer'},
  );

  const sentenceParts = [
    t(`sentences.${entry.kind}`, {
      bags:
        entry.kind === 'adjustment'
          ? quantity
          : formatter.formatBags(entry.bags),
      location,
      destination,
      price,
    }),
    purchase?.supplier &&
      t('sentences.supplier', {supplier: purchase.supplier}),
    bagTypeName,
    date,
    time,
    entry.note && t('sentences.note', {note: entry.note}),
    entry.syncState === 'pending' && t('sync:record.pending'),
  ];
  return {
    title: purchase?.supplier ?? t(`titles.${entry.kind}`),
    bagTypeName,
    subtitle: `${locationNames.join(' → ')} · ${time ?? pricePerBag}`,
    quantity,
    detail: purchase
      ? price
      : formatter.formatWeight(Math.abs(getEntryGrams(entry))),
    sentence: sentenceParts.filter(Boolean).join(', '),
  };
}
