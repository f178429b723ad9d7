import type {Day} from '@domain/calendar';
import {listLocationIds} from '@domain/entries';
import type {Entry, Location} from '@domain/records';
import {getEntryGrams, toCents} from '@domain/units';
import type {Formatter} from '@i18n/formatter';
import {i18n} from '@i18n/i18n';
import {MISSING_VALUE} from '@i18n/numberFormatter';

export interface EntryRowContext {
  formatter: Formatter;
  today: Day;
  locationsById: ReadonlyMap<string, Location>;
}

export interface EntryRowText {
  title: string;
  subtitle: string;
  quantity: string;
  /** A purchase's price, or any other entry's weight. */
  detail: string;
  /** What a screen reader speaks. */
  sentence: string;
}

export function mapEntryToRowText(
  entry: Entry,
  {formatter, today, locationsById}: EntryRowContext,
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
    date,
    time,
    entry.note && t('sentences.note', {note: entry.note}),
    entry.syncState === 'pending' && t('sync:record.pending'),
  ];
  return {
    title: purchase?.supplier ?? t(`titles.${entry.kind}`),
    subtitle: `${locationNames.join(' → ')} · ${time ?? pricePerBag}`,
    quantity,
    detail: purchase
      ? price
      : formatter.formatWeight(Math.abs(getEntryGrams(entry))),
    sentence: sentenceParts.filter(Boolean).join(', '),
  };
}
