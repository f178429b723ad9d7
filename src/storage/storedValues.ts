import type {StoredRecord} from '@domain/records';
import type {LocalSettings} from './localSettings';

/** Returns null if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

function isStoredRecord(value: unknown): value is StoredRecord {
  return isObject(value) && 'id' in value && 'kind' in value;
}

/** Returns null if `text` is not a JSON array of records. */
export function parseChunk(text: string): StoredRecord[] | null {
  const value = parseJson(text);
  return Array.isArray(value) && value.every(isStoredRecord) ? value : null;
}

/** Returns null if `text` is not a JSON object. */
export function parseLocalSettings(
  text: string,
): Partial<LocalSettings> | null {
  const value = parseJson(text);
  return isObject(value) ? value : null;
}
