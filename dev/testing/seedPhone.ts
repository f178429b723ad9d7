import type {StoredRecord} from '@domain/records';
import type {Services, Tokens} from '@services/services';
import {HouseholdStorage} from '@storage/householdStorage';
import type {LocalSettings} from '@storage/localSettings';
import {saveSession} from '@storage/sessionStorage';

/** What a signed-in phone has stored. */
export interface PhoneSeed {
  userId: string;
  tokens: Tokens;
  records: StoredRecord[];
  settings: Partial<LocalSettings>;
}

export async function seedPhone(
  {keyValueStorage, tokenStore}: Services,
  {userId, tokens, records, settings}: PhoneSeed,
): Promise<void> {
  const storage = new HouseholdStorage(keyValueStorage, userId);
  const stored = await storage.load();
  storage.stageRecords(records);
  storage.stageSettings({...stored.settings, ...settings});
  await storage.flush();
  await tokenStore.save(tokens);
  await saveSession(keyValueStorage, {userId});
}
