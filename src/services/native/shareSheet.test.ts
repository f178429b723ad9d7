import {createShareSheet} from './shareSheet';

const FILE = {
  path: '/cache/exports/Pelletry 2026–27 #1.csv',
  fileName: 'Pelletry 2026–27 #1.csv',
  mimeType: 'text/csv',
};

async function openAndShare() {
  return {success: true, message: ''};
}

async function openAndCancel({failOnCancel = true}) {
  if (failOnCancel) {
    throw new Error('User did not share');
  }
  return {success: false, dismissedAction: true, message: 'CANCELED'};
}

test('passes an encoded file URL and the MIME type', async () => {
  const open = jest.fn(openAndShare);

  await createShareSheet({open}).shareFile(FILE);

  expect(open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/exports/Pelletry%202026%E2%80%9327%20%231.csv',
    type: 'text/csv',
  });
});

test.each([
  ['shared', openAndShare],
  ['cancelled', openAndCancel],
])('resolves to %s', async (expected, open) => {
  expect(await createShareSheet({open}).shareFile(FILE)).toBe(expected);
});

test('rejects when the share sheet fails', async () => {
  const open = jest.fn().mockRejectedValue(new Error('activityError'));

  await expect(createShareSheet({open}).shareFile(FILE)).rejects.toThrow(
    'activityError',
  );
});
