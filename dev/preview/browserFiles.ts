import {FakeFiles} from '@dev/fakes/FakeFiles';
import type {DocumentPicker, ShareSheet} from '@services/services';

export const browserFiles = new FakeFiles(async fileName => {
  const response = await fetch(`/fonts/${fileName}`);
  return new Uint8Array(await response.arrayBuffer());
});

/** Downloads the file. */
export const browserShareSheet: ShareSheet = {
  async shareFile({path, fileName, mimeType}) {
    const content = browserFiles.getContent(path) as BlobPart;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
    link.download = fileName;
    link.click();
    return 'shared';
  },
};

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const browserDocumentPicker: DocumentPicker = {
  async pickCsvFile() {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
