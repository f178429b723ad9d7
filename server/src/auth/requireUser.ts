import {and, eq, gt, sql} from 'drizzle-orm';
import type {MiddlewareHandler} from 'hono';
import {accessTokens, sessions} from '../database/tables/accounts.js';
import type {Dependencies} from '../dependencies.js';
import type {AppEnv} from '../http/context.js';
import {ApiError} from '../http/errors.js';
import {hashSecret} from './secrets.js';

/** Sets `userId` from the bearer token and applies the user's rate limit. */
export function requireUser({
  database,
  rateLimiter,
}: Dependencies): MiddlewareHandler<AppEnv> {
  const findSession = database
    .select({userId: sessions.userId})
    .from(accessTokens)
    .innerJoin(sessions, eq(sessions.familyHash, accessTokens.familyHash))
    .where(
      and(
        eq(accessTokens.tokenHash, sql.placeholder('tokenHash')),
        gt(accessTokens.expiresAt, sql`now()`),
      ),
    )
    .prepare('find_session');

  return async (context, next) => {
    const token = context.req
      .header('Authorization')
      ?.match(/^Bearer (\S+)$/i)?.[1];
    const [session] = token
      ? await findSession.execute({tokenHash: hashSecret(token)})
      : [];
    if (!session) {
      throw new ApiError('unauthorized');
    }
    context.set('userId', session.userId);
    await rateLimiter.consume('dataByUser', session.userId);
    await next();
  };
}
