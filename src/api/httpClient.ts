import axios from 'axios';
import type {Services} from '@services/services';
import {ApiFailure, createApiFailure} from './ApiFailure';
import type {SendRequest} from './apiTypes';

const TIMEOUT_MILLISECONDS = 15_000;

/** Aborting `signal` rejects all of the client's requests, including later ones. */
export function createHttpClient(
  {apiUrl, httpAdapter}: Services,
  signal?: AbortSignal,
): SendRequest {
  const client = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    responseType: 'json',
    transitional: {silentJSONParsing: false},
  });

  return async (method, path, {id = '', query, body}, accessToken) => {
    // axios's `timeout` option is not used, because Android reports an
    // exceeded call timeout as a network error.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let timer = setTimeout(abortRequest, TIMEOUT_MILLISECONDS);
    const restartTimer = (): void => {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, TIMEOUT_MILLISECONDS);
    };
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) {
      abortRequest();
    }
    try {
      const response = await client.request({
        method,
        url: path.replace('{id}', id),
        params: query,
        data: body,
        headers: {Authorization: accessToken && `Bearer ${accessToken}`},
        signal: controller.signal,
        // On a slow link, a page or an export takes longer than one timeout.
        onDownloadProgress: method === 'get' ? restartTimer : undefined,
      });
      return response.data;
    } catch (error) {
      const hasTimedOut = controller.signal.aborted && !signal?.aborted;
      throw hasTimedOut ? new ApiFailure('timeout') : createApiFailure(error);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  };
}
