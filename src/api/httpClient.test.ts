import {createFakeServices} from '@dev/fakes/createFakeServices';
import {advanceTime, installFakeTimeouts} from '@dev/testing/syncFixture';
import {createHttpClient} from './httpClient';

installFakeTimeouts();

/** Starts a pull whose only data arrives after 10 seconds, and returns a spy on its rejection. */
function startSlowPull() {
  const httpAdapter = ({onDownloadProgress, signal}) =>
    new Promise((_resolve, reject) => {
      setTimeout(onDownloadProgress, 10_000);
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  const sendRequest = createHttpClient(createFakeServices({httpAdapter}));
  const onFailure = jest.fn();
  sendRequest('get', '/sync', {query: {since: '0'}}).catch(onFailure);
  return onFailure;
}

test('a download does not time out while data arrives', async () => {
  const onFailure = startSlowPull();

  await advanceTime(24_999);

  expect(onFailure).not.toHaveBeenCalled();
});

test('a download times out 15 seconds after its last data', async () => {
  const onFailure = startSlowPull();

  await advanceTime(25_000);

  expect(onFailure).toHaveBeenCalledWith(
    expect.objectContaining({code: 'timeout'}),
  );
});
