import axios from 'axios';
import {flushPromises} from '../testing/syncFixture';
import {createFetchAdapter} from './fakeHttpAdapters';

test('an abort rejects a request whose body never ends', async () => {
  const controller = new AbortController();
  const request = axios.get('https://api.pelletry.test/sync', {
    adapter: createFetchAdapter(async () => ({
      headers: new Headers(),
      text: () => new Promise(() => {}),
    })),
    signal: controller.signal,
  });
  await flushPromises();

  controller.abort();

  await expect(request).rejects.toMatchObject({code: 'ERR_CANCELED'});
});
