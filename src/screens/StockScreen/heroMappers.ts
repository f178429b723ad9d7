import type {BadgeTone} from '@components/atoms/Badge';
import type {IconName} from '@components/atoms/Icon';
import type {Explanation} from '@components/organisms/ExplanationSheet';
import type {Day} from '@domain/calendar';
import {getGramsPerDay} from '@domain/dailyRate';
import type {Pace, RunOut, Urgency} from '@domain/runOut';
import type {Formatter} from '@i18n/formatter';
import type {TFunction} from 'i18next';

interface StatusBadge {
  label: string;
  tone: BadgeTone;
  icon: IconName;
}

const BADGE_STYLES_BY_URGENCY: Record<Urgency, Omit<StatusBadge, 'label'>> = {
  normal: {tone: 'onHero', icon: 'calendar-check-outline'},
  low: {tone: 'warning', icon: 'timer-sand'},
  critical: {tone: 'danger', icon: 'alert-outline'},
};

const BADGE_STYLES_BY_STATUS = {
  offSeason: {tone: 'onHero', icon: 'white-balance-sunny'},
  outOfStock: BADGE_STYLES_BY_URGENCY.critical,
  notEnoughData: {tone: 'onHero', icon: 'chart-timeline-variant'},
  noRecentUse: {tone: 'onHero', icon: 'pause'},
} as const;

export function mapStatusBadge(
  runOut: RunOut,
  t: TFunction<'stock'>,
  formatter: Formatter,
): StatusBadge | null {
  if (runOut.status === 'noEntries') {
    return null;
  }
  if (runOut.status !== 'estimated') {
    const label = t(`badge.${runOut.status}`);
    return {label, ...BADGE_STYLES_BY_STATUS[runOut.status]};
  }
  const count = runOut.daysLeft;
  const days = formatter.formatDayCount(count);
  const label = t('badge.daysLeft', {count, days});
  return {label, ...BADGE_STYLES_BY_URGENCY[runOut.urgency]};
}

/** Leaves out the year of a day in the same winter, such as February seen from November. */
export function formatRunOutDay(
  runOut: RunOut,
  today: Day,
  formatter: Formatter,
): string {
  if (runOut.status !== 'estimated') {
    return formatter.formatDay(null, today);
  }
  return formatter.formatDay(
    runOut.day,
    runOut.outlastsSeason ? today : runOut.day,
  );
}

export function mapRunOutExplanation(
  runOut: RunOut,
  {dailyRate, stockGrams, today}: Pace,
  t: TFunction<'stock'>,
  formatter: Formatter,
): Explanation | null {
  if (runOut.status !== 'estimated' || !dailyRate) {
    return null;
  }
  const days = formatter.formatDayCount(dailyRate.dayCount);
  return {
    title: t('explanation.title'),
    lines: [
      {
        label: t('explanation.burned', {days}),
        value: formatter.formatWeight(dailyRate.grams),
      },
      {
        label: t('explanation.dailyUse'),
        value: formatter.formatWeight(getGramsPerDay(dailyRate), {
          maxDecimals: 2,
        }),
      },
      {label: t('hero.inStock'), value: formatter.formatWeight(stockGrams)},
      {
        label: t('explanation.lasts'),
        value: formatter.formatDayCount(runOut.daysLeft),
      },
    ],
    result: {
      label: t('hero.runsOut'),
      value: formatter.formatDay(runOut.day, today),
    },
    footnote: t('explanation.footnote'),
  };
}
