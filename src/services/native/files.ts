import type * as RNFS from '@dr.pogodin/react-native-fs';
import {Buffer} from 'buffer';
import {Platform} from 'react-native';
import type {Files} from '../services';

type FileSystem = Pick<
  typeof RNFS,
  | 'CachesDirectoryPath'
  | 'MainBundlePath'
  | 'exists'
  | 'mkdir'
  | 'readFile'
  | 'readFileAssets'
  | 'unlink'
  | 'writeFile'
>;

export function createFiles(fileSystem: FileSystem): Files {
  // On Android, react-native-share can only grant access to the cache directory.
  const temporaryDirectory = `${fileSystem.CachesDirectoryPath}/exports`;

  return {
    async writeTemporaryFile(fileName, content) {
      const path = `${temporaryDirectory}/${fileName}`;
      await fileSystem.mkdir(temporaryDirectory);
      if (typeof content === 'string') {
        await fileSystem.writeFile(path, content, 'utf8');
      } else {
        const base64 = Buffer.from(content).toString('base64');
        await fileSystem.writeFile(path, base64, 'base64');
      }
      return path;
    },

    async removeTemporaryFiles() {
      if (await fileSystem.exists(temporaryDirectory)) {
        await fileSystem.unlink(temporaryDirectory);
      }
    },

    async readFont(fileName) {
      const base64 = await (Platform.OS === 'android'
        ? fileSystem.readFileAssets(`fonts/${fileName}`, 'base64')
        : fileSystem.readFile(
            `${fileSystem.MainBundlePath}/${fileName}`,
            'base64',
          ));
      return Buffer.from(base64, 'base64');
    },
  };
}
