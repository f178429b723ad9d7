import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {analyse} from 'chardet';
import {FileError} from './errors';

/** What spreadsheets write in the app's languages, most restrictive first. */
const ENCODINGS = [
  'UTF-16LE',
  'UTF-16BE',
  'UTF-8',
  'windows-1252',
  'ISO-8859-1',
];

const SAMPLE_RADIUS = 1024;

/** chardet makes dozens of passes, so it gets only the bytes around the first one outside ASCII. */
function getSample(bytes: Uint8Array): Uint8Array {
  const index = bytes.findIndex(byte => byte > 0x7f);
  // An even start keeps UTF-16 code units aligned.
  const start = Math.max(0, index - (index % 2) - SAMPLE_RADIUS);
  return bytes.subarray(start, start + 2 * SAMPLE_RADIUS);
}

export function decodeText(bytes: Uint8Array): string {
  const matches = analyse(getSample(bytes));
  const encoding = ENCODINGS.find(name =>
    matches.some(match => match.name === name),
  );
  if (!encoding) {
    throw new FileError('notATable');
  }
  return legacyHookDecode(bytes, encoding);
}
