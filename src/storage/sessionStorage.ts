import type {KeyValueStorage} from '@services/services';

const SESSION_KEY = 'session';

export interface StoredSession {
  userId: string;
}

export async function loadSession(
  storage: KeyValueStorage,
): Promise<StoredSession | null> {
  const text = (await storage.getMany([SESSION_KEY]))[SESSION_KEY];
  return text ? JSON.parse(text) : null;
}

export function saveSession(
  storage: KeyValueStorage,
  session: StoredSession,
): Promise<void> {
  return storage.setMany({[SESSION_KEY]: JSON.stringify(session)});
}
