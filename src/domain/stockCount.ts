import {getLocalDate, getLocalDay, type Day} from './calendar';
import {filterByKind, listLocationIds} from './entries';
import {NUMBER_LIMITS} from './limits';
import type {AdjustmentFields, ConsumptionFields, Entry} from './records';
import {getGapBefore, getPeriod, type SeasonMonths} from './season';
import type {HoldingKey} from './stock';

const HALF_BAGS_PER_BAG = 2;
const SPREAD_HOUR = 12;

interface StockCount extends HoldingKey {
  weightKgPerBag: number;
  /** Counted bags minus recorded bags. */
  difference: number;
  /** The first day of a shortfall that was burned but not logged. Null for any other cause. */
  firstBurnDay: Day | null;
  note: string | null;
}

/**
 * Returns the day after the location's last consumption, else the day of its
 * first entry. A summer without consumption is skipped, since the stove was off.
 * What was logged today for another bag type is ignored, since it may be part of the same count.
 */
export function suggestFirstBurnDay(
  entries: readonly Entry[],
  {locationId, bagTypeId}: HoldingKey,
  today: Day,
  months: SeasonMonths,
): Day {
  const localEntries = entries.filter(entry =>
    listLocationIds(entry).includes(locationId),
  );
  const startOfToday = getLocalDate(today).toISOString();
  const lastConsumption = filterByKind(localEntries, 'consumption')
    .filter(
      entry => entry.bagTypeId === bagTypeId || entry.createdAt < startOfToday,
    )
    .at(-1);
  const firstDay = lastConsumption
    ? lastConsumption.day + 1
    : (localEntries[0]?.day ?? today);

  const period = getPeriod(today, months);
  const gap = getGapBefore(period.seasonYear, months);
  const isIdleSinceSummer =
    period.kind === 'season' &&
    gap.firstDay <= gap.lastDay &&
    (!lastConsumption || lastConsumption.day < gap.firstDay);
  return Math.min(
    isIdleSinceSummer ? Math.max(firstDay, period.firstDay) : firstDay,
    today,
  );
}

/** Returns the bags of each day: multiples of 0.5 that differ by at most 0.5. */
function spreadBags(bags: number, dayCount: number): number[] {
  function getBagsBefore(dayIndex: number): number {
    const halfBags = (bags * HALF_BAGS_PER_BAG * dayIndex) / dayCount;
    return Math.floor(halfBags) / HALF_BAGS_PER_BAG;
  }
  return Array.from(
    {length: dayCount},
    (_, dayIndex) => getBagsBefore(dayIndex + 1) - getBagsBefore(dayIndex),
  );
}

/** Splits `bags` into quantities that one consumption can hold. Zero gives none. */
function splitAtLimit(bags: number): number[] {
  const {max} = NUMBER_LIMITS.consumptionBags;
  return Array.from({length: Math.ceil(bags / max)}, (_, index) =>
    Math.min(max, bags - index * max),
  );
}

/** Returns the entries that make the records match a count taken at `time`. */
export function createCountEntries(
  {difference, firstBurnDay, ...fields}: StockCount,
  time: number,
): (AdjustmentFields | ConsumptionFields)[] {
  const now = new Date(time).toISOString();
  if (difference === 0) {
    return [];
  }
  if (difference > 0 || firstBurnDay === null) {
    return [{...fields, kind: 'adjustment', at: now, bags: difference}];
  }
  const today = getLocalDay(time);
  const firstDay = Math.min(firstBurnDay, today);
  return spreadBags(-difference, today - firstDay + 1).flatMap(
    (dailyBags, dayIndex) => {
      const day = firstDay + dayIndex;
      const at =
        day === today ? now : getLocalDate(day, SPREAD_HOUR).toISOString();
      return splitAtLimit(dailyBags).map((bags): ConsumptionFields => ({
        ...fields,
        kind: 'consumption',
        at,
        bags,
      }));
    },
  );
}

/** Returns the first of `holdings` that has not been counted. */
export function findNextHolding(
  holdings: readonly HoldingKey[],
  countedHoldings: readonly HoldingKey[],
): HoldingKey | undefined {
  return holdings.find(({locationId, bagTypeId}) =>
    countedHoldings.every(
      counted =>
        counted.locationId !== locationId || counted.bagTypeId !== bagTypeId,
    ),
  );
}
