import type {Reminder, ReminderLeadDays} from '@domain/forecast/reminder';

/** What the phone keeps for one user beside the records. It is never synced. */
export interface LocalSettings {
  /** Where the next pull resumes. Null pulls everything. */
  syncPosition: {cursor: string; epoch: string} | null;
  /** True from sign-in until the first pull has reached its last page. */
  isRestoring: boolean;
  /** Set when a stored value could not be read, until the user dismisses the notice. */
  hasUnreadableData: boolean;
  /** The location that "−1 bag burned" last used. */
  quickBurnLocationId: string | null;
  /** Null turns the low-stock reminder off. */
  reminderLeadDays: ReminderLeadDays | null;
  reminder: Reminder | null;
}

export const DEFAULT_LOCAL_SETTINGS: LocalSettings = {
  syncPosition: null,
  isRestoring: false,
  hasUnreadableData: false,
  quickBurnLocationId: null,
  reminderLeadDays: null,
  reminder: null,
};
