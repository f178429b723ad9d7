import type {IconName} from '@components/atoms/Icon';
import type {AxisLabel} from '@components/organisms/charts/plot';
import type {Explanation} from '@components/organisms/ExplanationSheet';
import type {Month} from '@domain/calendar';
import type {Quantity} from '@domain/stock';
import type {Formatter} from '@i18n/formatter';
import type {Tone} from '@theme/tones';
import type {TFunction} from 'i18next';

/** What every mapper turns figures into text with. */
export interface Wording {
  t: TFunction<'statistics'>;
  formatter: Formatter;
}

/** The sentence under a chart. A tap shows `explanation`. */
export interface Insight {
  message: string;
  tone: Tone;
  icon?: IconName;
  explanation: Explanation;
}

type Direction = 'less' | 'more' | 'same';

const ICONS_BY_DIRECTION: Record<Direction, IconName> = {
  less: 'trending-down',
  more: 'trending-up',
  same: 'trending-neutral',
};

interface ChangeDescription {
  direction: Direction;
  icon: IconName;
  /** "6%" */
  percent: string;
  /** "−6%" or "+6%" */
  signedPercent: string;
}

/** A change that rounds to 0% has the direction `same`. */
export function describeChange(
  changeRatio: number,
  {formatter}: Wording,
): ChangeDescription {
  const percent = formatter.formatPercent(Math.abs(changeRatio));
  const isSame = percent === formatter.formatPercent(0);
  const sign = changeRatio < 0 ? 'less' : 'more';
  const direction = isSame ? 'same' : sign;
  return {
    direction,
    icon: ICONS_BY_DIRECTION[direction],
    percent,
    signedPercent:
      direction === 'more'
        ? `+${percent}`
        : formatter.formatPercent(changeRatio),
  };
}

/** "€0.455 per kg" */
export function formatPricePerUnit(
  centsPerKg: number | null,
  {t, formatter}: Wording,
): string {
  return t('pricePerUnit', {
    price: formatter.formatUnitPrice(centsPerKg),
    unit: formatter.weightUnit,
  });
}

/** "525 kg · 35 bags" */
export function formatQuantity(
  {grams, bags}: Quantity,
  {formatter}: Wording,
): string {
  return `${formatter.formatWeight(grams)} · ${formatter.formatBags(bags)}`;
}

/** Gives each of `months` a slot, in order. */
export function mapMonthLabels(
  months: readonly Month[],
  {formatter}: Wording,
): AxisLabel[] {
  return months.map((month, slotIndex) => ({
    slotIndex,
    text: formatter.formatMonth(month, 'short'),
    narrowText: formatter.formatMonth(month, 'narrow'),
  }));
}
