import type {Services, Tokens} from '@services/services';
import {ApiFailure, getFailureCode} from './ApiFailure';
import type {SendRequest} from './apiTypes';
import {createHttpClient} from './httpClient';

/** An Android keystore can lose its key for good. Only a new sign-in replaces the tokens then. */
const MAX_LOAD_FAILURE_COUNT = 5;

/**
 * Adds the token store's access token to each request. After a 401 it
 * refreshes the tokens, once for all concurrent requests, and repeats the request.
 */
export function createAuthorizedClient(
  services: Services,
  signal?: AbortSignal,
): SendRequest {
  const {tokenStore} = services;
  const sendRequest = createHttpClient(services, signal);
  let currentTokens: Promise<Tokens> | null = null;
  let loadFailureCount = 0;

  /** A rejected `tokens` is discarded, so that the next request reads the token store again. */
  function setTokens(tokens: Promise<Tokens>): Promise<Tokens> {
    currentTokens = tokens;
    tokens.catch(() => {
      currentTokens = null;
    });
    return tokens;
  }

  async function loadTokens(): Promise<Tokens> {
    const tokens = await tokenStore.load().catch(error => {
      loadFailureCount += 1;
      if (loadFailureCount < MAX_LOAD_FAILURE_COUNT) {
        throw error;
      }
    });
    if (!tokens) {
      throw new ApiFailure('session_expired');
    }
    loadFailureCount = 0;
    return tokens;
  }

  async function refreshTokens({refreshToken}: Tokens): Promise<Tokens> {
    const tokens = await sendRequest('post', '/auth/refresh', {
      body: {refreshToken},
    });
    // Saved before their first use, which invalidates `refreshToken`.
    await tokenStore.save(tokens);
    return tokens;
  }

  return async (method, path, parts) => {
    const usedTokens = currentTokens ?? setTokens(loadTokens());
    const tokens = await usedTokens;
    try {
      return await sendRequest(method, path, parts, tokens.accessToken);
    } catch (error) {
      if (getFailureCode(error) !== 'unauthorized') {
        throw error;
      }
    }
    const {accessToken} = await (currentTokens && currentTokens !== usedTokens
      ? currentTokens
      : setTokens(refreshTokens(tokens)));
    return sendRequest(method, path, parts, accessToken);
  };
}
