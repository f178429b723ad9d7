import {createHash, randomBytes} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';

/** The library's default algorithm is argon2id. */
const ARGON2_OPTIONS = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

// Keyboards differ in how they encode accents, so passwords are normalized.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Takes as long without a `passwordHash`, that is, without an account. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFKC'));
}
