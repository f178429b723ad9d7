import axios, {AxiosError, type AxiosAdapter} from 'axios';

export const rejectAsUnreachable: AxiosAdapter = config =>
  Promise.reject(
    new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
  );

/** Node.js 20 can leave `text()` pending forever when a compressed response is aborted. */
function readText(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) {
      reject(signal.reason);
    }
    signal.addEventListener('abort', () => reject(signal.reason));
    response.text().then(resolve, reject);
  });
}

/** Sends the app's requests through `sendRequest`, such as `FakeServer.fetch`. */
export function createFetchAdapter(sendRequest: typeof fetch): AxiosAdapter {
  return async config => {
    const signal = config.signal as AbortSignal;
    const response = await sendRequest(axios.getUri(config), {
      method: config.method?.toUpperCase(),
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: config.data,
      signal,
    });
    const result = {
      config,
      status: response.status,
      statusText: response.statusText,
      headers: Object.fromEntries(response.headers),
      data: await readText(response, signal),
    };
    if (!response.ok) {
      const message = `Request failed with status ${response.status}`;
      throw new AxiosError(message, undefined, config, undefined, result);
    }
    return result;
  };
}
