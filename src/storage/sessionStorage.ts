import {z} from 'zod';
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

const sessionSchema = z.object({userId: z.string().min(1)});
const codeRequestSchema = z.object({
  email: z.string(),
  registrationId: z.string().nullable(),
  sentTime: z.number(),
});

/** Resolves to null if the value is missing or does not match `schema`. */
async function loadValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = (await storage.getMany([key]))[key];
  return schema.safeParse(parseJson(text ?? '')).data ?? null;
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
  return loadValue(storage, SESSION_KEY, sessionSchema);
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
  return loadValue(storage, CODE_REQUEST_KEY, codeRequestSchema);
}

/** Null removes the request. */
export function saveCodeRequest(
  storage: KeyValueStorage,
  request: CodeRequest | null,
): Promise<void> {
  return saveValue(storage, CODE_REQUEST_KEY, request);
}
