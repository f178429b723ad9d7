import type * as RNFS from '@dr.pogodin/react-native-fs';
import type * as Picker from '@react-native-documents/picker';
import {Buffer} from 'buffer';
import {Platform} from 'react-native';
import type {DocumentPicker, PickedDocument} from '../services';

type PickerLibrary = Pick<
  typeof Picker,
  'errorCodes' | 'isErrorWithCode' | 'pick'
>;
type FileSystem = Pick<
  typeof RNFS,
  'CachesDirectoryPath' | 'copyFile' | 'readFile' | 'stat' | 'unlink'
>;

/** CSV, TSV and plain text all conform to this type identifier. */
const IOS_TYPES = ['public.text'];

/** Mail and cloud apps label a CSV file with any of these MIME types. */
const ANDROID_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export function createDocumentPicker(
  picker: PickerLibrary,
  fileSystem: FileSystem,
): DocumentPicker {
  /** `stat` cannot read a content URI, so this measures a copy. */
  async function measureByteCount(path: string): Promise<number> {
    const copyPath = `${fileSystem.CachesDirectoryPath}/picked-document`;
    await fileSystem.copyFile(path, copyPath);
    const {size} = await fileSystem.stat(copyPath);
    await fileSystem.unlink(copyPath);
    return size;
  }

  async function pickDocument(): Promise<PickedDocument> {
    const [{uri, name, size}] = await picker.pick({
      type: Platform.OS === 'ios' ? IOS_TYPES : ANDROID_TYPES,
    });
    // The file system takes a content URI as it is, but does not decode a file URL.
    const path = uri.startsWith('file:') ? decodeURIComponent(uri) : uri;
    return {
      name: name ?? '',
      // An Android document provider may omit the size.
      byteCount: size ?? (await measureByteCount(path)),
      readBytes: async () =>
        Buffer.from(await fileSystem.readFile(path, 'base64'), 'base64'),
    };
  }

  return {
    async pickCsvFile() {
      try {
        return await pickDocument();
      } catch (error) {
        if (
          picker.isErrorWithCode(error) &&
          error.code === picker.errorCodes.OPERATION_CANCELED
        ) {
          return null;
        }
        throw error;
      }
    },
  };
}
