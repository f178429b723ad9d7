import {getLocalDate, getLocalDay, type Day} from '../calendar';
import type {RunOut} from '../runOut';
import type {Forecast} from './forecast';

export const REMINDER_ID = 'low-stock';
export const REMINDER_LEAD_DAYS = [7, 14, 30] as const;
export type ReminderLeadDays = (typeof REMINDER_LEAD_DAYS)[number];

/** Suppliers are open, and nobody is woken. */
const REMINDER_HOUR = 9;

export interface Shortage {
  runOutDay: Day;
  seasonYear: number;
  latestPurchaseId: string | null;
}

export interface Reminder extends Shortage {
  /** When the notification fires or fired, in milliseconds since the Unix epoch. */
  time: number;
}

/** Returns the earlier of the two run-out days, or null if stock outlasts the season or is already gone. */
export function getEarliestRunOutDay(
  runOut: RunOut,
  forecast: Forecast | null,
): Day | null {
  if (runOut.status === 'outOfStock') {
    return null;
  }
  const isShort = runOut.status === 'estimated' && !runOut.outlastsSeason;
  const day = Math.min(
    isShort ? runOut.day : Infinity,
    forecast?.runOutDay ?? Infinity,
  );
  return day === Infinity ? null : day;
}

function getReminderTime(day: Day): number {
  return getLocalDate(day, REMINDER_HOUR).getTime();
}

/**
 * Returns the reminder to keep. One that has fired is kept, and so blocks
 * another, until a new season or a purchase that ends its shortage.
 */
export function planReminder(
  shortage: Shortage | null,
  leadDays: ReminderLeadDays,
  previous: Reminder | null,
  now: number,
): Reminder | null {
  const fired = previous && previous.time <= now ? previous : null;
  if (!shortage) {
    return fired;
  }
  const dueTime = getReminderTime(shortage.runOutDay - leadDays);
  if (fired?.seasonYear === shortage.seasonYear) {
    const hasRestocked = fired.latestPurchaseId !== shortage.latestPurchaseId;
    return hasRestocked && dueTime > now ? {...shortage, time: dueTime} : fired;
  }
  const today = getLocalDay(now);
  const nextTime =
    getReminderTime(today) > now
      ? getReminderTime(today)
      : getReminderTime(today + 1);
  return {...shortage, time: Math.max(dueTime, nextTime)};
}
