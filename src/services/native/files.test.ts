import {Platform} from 'react-native';
import {createFiles} from './files';

function setUpFiles() {
  const fileSystem = {
    CachesDirectoryPath: '/cache',
    MainBundlePath: '/Pelletry.app',
    exists: jest.fn(async () => true),
    mkdir: jest.fn(),
    readFile: jest.fn(async () => 'AAEA/w=='),
    readFileAssets: jest.fn(async () => 'AAEA/w=='),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  };
  return {files: createFiles(fileSystem), fileSystem};
}

afterEach(() => jest.restoreAllMocks());

test('creates its own directory in the cache for temporary files', async () => {
  const {files, fileSystem} = setUpFiles();

  const path = await files.writeTemporaryFile('entries.csv', '');

  expect(fileSystem.mkdir).toHaveBeenCalledWith('/cache/exports');
  expect(path).toBe('/cache/exports/entries.csv');
});

test('writes a string as UTF-8', async () => {
  const {files, fileSystem} = setUpFiles();

  const path = await files.writeTemporaryFile('entries.csv', '7 €');

  expect(fileSystem.writeFile).toHaveBeenCalledWith(path, '7 €', 'utf8');
});

test('writes only the bytes of a view into a larger buffer', async () => {
  const {files, fileSystem} = setUpFiles();
  const bytes = Uint8Array.of(9, 0, 255, 9).subarray(1, 3);

  const path = await files.writeTemporaryFile('report.pdf', bytes);

  expect(fileSystem.writeFile).toHaveBeenCalledWith(path, 'AP8=', 'base64');
});

test('removes only its own directory', async () => {
  const {files, fileSystem} = setUpFiles();

  await files.removeTemporaryFiles();

  expect(fileSystem.unlink.mock.calls).toEqual([['/cache/exports']]);
});

test('does not unlink a missing directory, which would reject', async () => {
  const {files, fileSystem} = setUpFiles();
  fileSystem.exists.mockResolvedValue(false);

  await files.removeTemporaryFiles();

  expect(fileSystem.unlink).not.toHaveBeenCalled();
});

test.each([
  ['ios', 'readFile', '/Pelletry.app/Inter-Bold.ttf'],
  ['android', 'readFileAssets', 'fonts/Inter-Bold.ttf'],
])('reads a font on %s with %s', async (platform, method, expectedPath) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const {files, fileSystem} = setUpFiles();

  const bytes = await files.readFont('Inter-Bold.ttf');

  expect(fileSystem[method]).toHaveBeenCalledWith(expectedPath, 'base64');
  expect([...bytes]).toEqual([0, 1, 0, 255]);
});
