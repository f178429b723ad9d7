import {Platform} from 'react-native';
import {createDocumentPicker} from './documentPicker';

const CONTENT_URI =
  'content://com.android.providers.downloads.documents/document/msf%3A42';

function setUpPicker(response = {}) {
  const picker = {
    errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
    isErrorWithCode: error => 'code' in error,
    pick: jest.fn(async () => [
      {uri: CONTENT_URI, name: 'pellets.csv', size: 3, ...response},
    ]),
  };
  const fileSystem = {
    CachesDirectoryPath: '/cache',
    copyFile: jest.fn(),
    readFile: jest.fn(async () => '6TsA'),
    stat: jest.fn(async () => ({size: 12_000_000})),
    unlink: jest.fn(),
  };
  return {...createDocumentPicker(picker, fileSystem), picker, fileSystem};
}

afterEach(() => jest.restoreAllMocks());

test('reports the name and size without reading the file', async () => {
  const {pickCsvFile, fileSystem} = setUpPicker();

  const pickedDocument = await pickCsvFile();

  expect(pickedDocument).toMatchObject({name: 'pellets.csv', byteCount: 3});
  expect(fileSystem.readFile).not.toHaveBeenCalled();
});

test('reads bytes that are not UTF-8 unchanged', async () => {
  const pickedDocument = await setUpPicker().pickCsvFile();

  expect([...(await pickedDocument.readBytes())]).toEqual([0xe9, 0x3b, 0]);
});

test.each([
  ['keeps a content URI encoded', CONTENT_URI, CONTENT_URI],
  [
    'decodes a file URL',
    'file:///tmp/Granul%C3%A9s%202026.csv',
    'file:///tmp/Granulés 2026.csv',
  ],
])('%s', async (_title, uri, expectedPath) => {
  const {pickCsvFile, fileSystem} = setUpPicker({uri});

  await (await pickCsvFile()).readBytes();

  expect(fileSystem.readFile).toHaveBeenCalledWith(expectedPath, 'base64');
});

test('measures a temporary copy when the provider omits the size', async () => {
  const {pickCsvFile, fileSystem} = setUpPicker({size: null});

  const {byteCount} = await pickCsvFile();

  const [, copyPath] = fileSystem.copyFile.mock.lastCall;
  expect(byteCount).toBe(12_000_000);
  expect(fileSystem.unlink).toHaveBeenCalledWith(copyPath);
});

test.each([
  ['ios', 'public.text'],
  ['android', 'application/vnd.ms-excel'],
])('offers on %s the files of type %s', async (platform, expectedType) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const {pickCsvFile, picker} = setUpPicker();

  await pickCsvFile();

  expect(picker.pick.mock.lastCall[0].type).toContain(expectedType);
});

test('resolves to null when the user cancels', async () => {
  const {pickCsvFile, picker} = setUpPicker();
  picker.pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await pickCsvFile()).toBeNull();
});

test('rejects on any other error', async () => {
  const {pickCsvFile, picker} = setUpPicker();
  picker.pick.mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

  await expect(pickCsvFile()).rejects.toEqual({
    code: 'UNABLE_TO_OPEN_FILE_TYPE',
  });
});
