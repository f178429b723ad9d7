import {and, eq, gt, sql} from 'drizzle-orm';
import {
  addToNow,
  runTransaction,
  type Database,
  type Queryable,
} from '../database/client.js';
import {accessTokens, sessions} from '../database/tables/accounts.js';
import {ApiError} from '../http/errors.js';
import {getEpoch} from '../sync/epoch.js';
import type {Tokens} from './schemas.js';
import {generateSecret, hashSecret} from './secrets.js';

const ACCESS_TOKEN_LIFETIME = '15 minutes';
/** Counted from the last refresh; it outlasts a summer without heating. */
const SESSION_LIFETIME = '365 days';
const MAX_UNUSED_TOKEN_COUNT = 10;

// A refresh token is `<family secret>.<token secret>.<epoch>`. The constant
// first part identifies the session of a token that was rotated out long ago,
// and the last one tells a restored backup from an expired session.
function generateRefreshToken(familySecret: string, epoch: string): string {
  return [familySecret, generateSecret(), epoch].join('.');
}

function parseRefreshToken(token: string): {
  familySecret: string;
  epoch?: string;
} {
  const [familySecret = '', , epoch] = token.split('.');
  return {familySecret, epoch};
}

async function issueAccessToken(
  transaction: Queryable,
  familyHash: string,
): Promise<string> {
  const accessToken = generateSecret();
  await transaction.insert(accessTokens).values({
    tokenHash: hashSecret(accessToken),
    familyHash,
    expiresAt: addToNow(ACCESS_TOKEN_LIFETIME),
  });
  return accessToken;
}

export async function createSession(
  transaction: Queryable,
  userId: string,
): Promise<Tokens> {
  const familySecret = generateSecret();
  const familyHash = hashSecret(familySecret);
  const refreshToken = generateRefreshToken(
    familySecret,
    await getEpoch(transaction),
  );
  await transaction.insert(sessions).values({
    familyHash,
    userId,
    unusedTokenHashes: [hashSecret(refreshToken)],
    expiresAt: addToNow(SESSION_LIFETIME),
  });
  return {
    accessToken: await issueAccessToken(transaction, familyHash),
    refreshToken,
  };
}

/** Returns undefined, and revokes the session, if the token is being reused. */
async function rotateTokens(
  transaction: Queryable,
  token: string,
): Promise<Tokens | undefined> {
  const {familySecret, epoch: tokenEpoch} = parseRefreshToken(token);
  const familyHash = hashSecret(familySecret);
  const condition = eq(sessions.familyHash, familyHash);
  const epoch = await getEpoch(transaction);
  const [session] = await transaction
    .select()
    .from(sessions)
    .where(and(condition, gt(sessions.expiresAt, sql`now()`)))
    .for('update');
  if (!session) {
    const predatesRestore = tokenEpoch !== undefined && tokenEpoch !== epoch;
    throw new ApiError(predatesRestore ? 'server_restored' : 'session_expired');
  }

  const tokenHash = hashSecret(token);
  const isRetry = tokenHash === session.lastUsedTokenHash;
  const isFirstUse = session.unusedTokenHashes.includes(tokenHash);
  if (!isRetry && !isFirstUse) {
    await transaction.delete(sessions).where(condition);
    return undefined;
  }

  const refreshToken = generateRefreshToken(familySecret, epoch);
  // After a retry, the phone may have received any one of the responses.
  const siblingHashes = isRetry ? session.unusedTokenHashes : [];
  await transaction
    .update(sessions)
    .set({
      lastUsedTokenHash: tokenHash,
      unusedTokenHashes: [...siblingHashes, hashSecret(refreshToken)].slice(
        -MAX_UNUSED_TOKEN_COUNT,
      ),
      expiresAt: addToNow(SESSION_LIFETIME),
    })
    .where(condition);
  return {
    accessToken: await issueAccessToken(transaction, familyHash),
    refreshToken,
  };
}

export async function refreshSession(
  database: Database,
  refreshToken: string,
): Promise<Tokens> {
  const tokens = await runTransaction(database, transaction =>
    rotateTokens(transaction, refreshToken),
  );
  // Thrown after the commit, so that the revocation is not rolled back.
  if (!tokens) {
    throw new ApiError('session_expired');
  }
  return tokens;
}

export async function revokeSession(
  database: Queryable,
  refreshToken: string,
): Promise<void> {
  const familyHash = hashSecret(parseRefreshToken(refreshToken).familySecret);
  await database.delete(sessions).where(eq(sessions.familyHash, familyHash));
}
