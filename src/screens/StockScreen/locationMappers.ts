import type {LocationStock} from '@domain/locationStock';
import type {CatalogItem} from '@domain/records';
import type {Formatter} from '@i18n/formatter';
import type {TFunction} from 'i18next';

interface LocationTexts {
  bags: string;
  weight: string;
  /** Empty for a single active bag type. */
  breakdown: {id: string; text: string; isNegative: boolean}[];
  spokenLabel: string;
}

export function mapLocationTexts(
  {location, bags, grams, share, bagTypeStocks}: LocationStock,
  t: TFunction<['stock', 'entries']>,
  formatter: Formatter,
): LocationTexts {
  function describeBags(bagCount: number): string {
    const text = formatter.formatBags(bagCount);
    return bagCount < 0 ? t('locations.checkRecords', {bags: text}) : text;
  }

  function describeItem({name, archived}: CatalogItem): string {
    return archived ? t('entries:fields.archivedName', {name}) : name;
  }

  const weight =
    share === null
      ? formatter.formatWeight(grams)
      : `${formatter.formatWeight(grams)} · ${formatter.formatPercent(share)}`;
  const hasBreakdown =
    bagTypeStocks.length > 1 ||
    bagTypeStocks.some(({bagType}) => bagType.archived);
  const breakdown = (hasBreakdown ? bagTypeStocks : []).map(stock => ({
    id: stock.bagType.id,
    text: `${describeItem(stock.bagType)} · ${describeBags(stock.bags)}`,
    isNegative: stock.bags < 0,
  }));
  return {
    bags: describeBags(bags),
    weight,
    breakdown,
    spokenLabel: [
      describeItem(location),
      describeBags(bags),
      weight,
      ...breakdown.map(({text}) => text),
    ].join(', '),
  };
}
