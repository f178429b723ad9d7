import type {KeyValueStorage} from '@services/services';
import {parseJson} from './storedValues';

const SESSION_KEY = 'session';
const CODE_REQUEST_KEY = 'codeRequest';

export interface StoredSession {
  userId: string;
}

export interface CodeTarget {
  email: string;
  /** Null for a password reset. */
  registrationId: string | null;
}

/** A mailed code that has not been entered yet. It is stored, because the app can be killed while the user reads the mail. */
export interface CodeRequest extends CodeTarget {
  /** Milliseconds since the Unix epoch. */
  sentTime: number;
}

// Not zod schemas, because launch would then have to load zod.
function isSession(
  value: Partial<StoredSession> | null,
): value is StoredSession {
  return typeof value?.userId === 'string' && value.userId !== '';
}

function isCodeRequest(
  value: Partial<CodeRequest> | null,
): value is CodeRequest {
  return typeof value?.email === 'string' && typeof value.sentTime === 'number';
}

/** Resolves to null if the value is missing or fails `isValid`. */
async function loadValue<Value>(
  storage: KeyValueStorage,
  key: string,
  isValid: (value: Partial<Value> | null) => value is Value,
): Promise<Value | null> {
  const text = (await storage.getMany([key]))[key];
  const value = parseJson(text ?? '') as Partial<Value> | null;
  return isValid(value) ? value : null;
}

function saveValue(
  storage: KeyValueStorage,
  key: string,
  value: object | null,
): Promise<void> {
  return value
    ? storage.setMany({[key]: JSON.stringify(value)})
    : storage.removeMany([key]);
}

export function loadSession(
  storage: KeyValueStorage,
): Promise<StoredSession | null> {
  return loadValue(storage, SESSION_KEY, isSession);
}

/** Null removes the session. */
export function saveSession(
  storage: KeyValueStorage,
  session: StoredSession | null,
): Promise<void> {
  return saveValue(storage, SESSION_KEY, session);
}

export function loadCodeRequest(
  storage: KeyValueStorage,
): Promise<CodeRequest | null> {
  return loadValue(storage, CODE_REQUEST_KEY, isCodeRequest);
}

/** Null removes the request. */
export function saveCodeRequest(
  storage: KeyValueStorage,
  request: CodeRequest | null,
): Promise<void> {
  return saveValue(storage, CODE_REQUEST_KEY, request);
}
