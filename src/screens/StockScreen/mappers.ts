import type {IconName} from '@components/atoms/Icon';
import type {Day} from '@domain/calendar';
import {sliceEntries} from '@domain/entries';
import type {Consumption} from '@domain/records';
import type {Formatter} from '@i18n/formatter';
import type {Tone} from '@theme/tones';
import type {TFunction} from 'i18next';
import type {StockOverview} from './selectors';

type Translate = TFunction<'stock'>;

interface Advice {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
}

const BUY_STYLE = {icon: 'truck-outline', tone: 'purchase'} as const;
const PACE_STYLE = {icon: 'speedometer-medium', tone: 'neutral'} as const;
const ENOUGH_STYLE = {icon: 'check-circle-outline', tone: 'success'} as const;

function mapOffSeasonAdvice(
  {outlook, pace}: StockOverview,
  t: Translate,
  formatter: Formatter,
): Advice {
  if (!outlook) {
    const day = formatter.formatDay(
      pace.period.lastDay + 1,
      pace.today,
      'long',
    );
    return {
      icon: 'white-balance-sunny',
      tone: 'neutral',
      title: t('advice.offSeason', {day}),
      detail: t('advice.offSeasonDetail'),
    };
  }
  const {bags, costCents} = outlook.order;
  if (bags === 0) {
    return {...ENOUGH_STYLE, title: t('advice.nextWinterEnough')};
  }
  const cost = formatter.formatRoundedMoney(costCents);
  return {
    ...BUY_STYLE,
    title: t('advice.nextWinter', {bags: formatter.formatBags(bags)}),
    detail: costCents === null ? undefined : t('advice.nextWinterCost', {cost}),
  };
}

/** Returns what to do next: buy, log more, or nothing. */
export function mapAdvice(
  overview: StockOverview,
  t: Translate,
  formatter: Formatter,
): Advice {
  const {restock, runOut} = overview;
  if (restock) {
    const cost = formatter.formatRoundedMoney(restock.costCents);
    return {
      ...BUY_STYLE,
      title: t('advice.restock', {bags: formatter.formatBags(restock.bags)}),
      detail:
        restock.costCents === null
          ? t('advice.atPace')
          : t('advice.atPaceWithCost', {cost}),
    };
  }
  switch (runOut.status) {
    case 'offSeason':
      return mapOffSeasonAdvice(overview, t, formatter);
    case 'estimated':
      // Green would contradict a forecast that expects a shortage.
      return {
        ...(overview.outlook?.order.bags ? PACE_STYLE : ENOUGH_STYLE),
        title: t('advice.enough'),
        detail: t('advice.atPace'),
      };
    case 'notEnoughData':
      return {
        icon: 'fire',
        tone: 'consumption',
        title: t('advice.notEnoughData', {count: runOut.missingEntryCount}),
        detail: t('advice.notEnoughDataDetail'),
      };
    case 'noRecentUse':
      return {
        icon: 'clipboard-check-outline',
        tone: 'neutral',
        title: t('advice.noRecentUse'),
        detail: t('advice.noRecentUseDetail'),
      };
    case 'noEntries':
    case 'outOfStock':
      return {
        ...BUY_STYLE,
        title: t('advice.outOfStock'),
        detail: t('advice.outOfStockDetail'),
      };
  }
}

/** Tells a household member whether today's bag has been logged, on any phone. */
export function mapLastBurn(
  consumptions: readonly Consumption[],
  today: Day,
  t: Translate,
  formatter: Formatter,
): string {
  const last = sliceEntries(consumptions, {firstDay: 0, lastDay: today}).at(-1);
  if (!last) {
    return t('quickBurn.never');
  }
  if (last.day < today) {
    const day = formatter.formatRelativeDay(last.day, today);
    return t('quickBurn.earlier', {day});
  }
  const time = formatter.formatTime(last.time);
  const bags = sliceEntries(consumptions, {
    firstDay: today,
    lastDay: today,
  }).reduce((sum, consumption) => sum + consumption.bags, 0);
  return t('quickBurn.today', {bags: formatter.formatBags(bags), time});
}
