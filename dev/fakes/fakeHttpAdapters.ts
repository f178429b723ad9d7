import axios, {AxiosError, type AxiosAdapter} from 'axios';

export const rejectAsUnreachable: AxiosAdapter = config =>
  Promise.reject(
    new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
  );

/** Sends the app's requests through `sendRequest`, such as `FakeServer.fetch`. */
export function createFetchAdapter(sendRequest: typeof fetch): AxiosAdapter {
  return async config => {
    const response = await sendRequest(axios.getUri(config), {
      method: config.method?.toUpperCase(),
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: config.data,
      signal: config.signal as AbortSignal,
    });
    const result = {
      config,
      status: response.status,
      statusText: response.statusText,
      headers: Object.fromEntries(response.headers),
      data: await response.text(),
    };
    if (!response.ok) {
      const message = `Request failed with status ${response.status}`;
      throw new AxiosError(message, undefined, config, undefined, result);
    }
    return result;
  };
}
