import type Share from 'react-native-share';
import type {ShareSheet} from '../services';

function getFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function createShareSheet(
  share: Pick<typeof Share, 'open'>,
): ShareSheet {
  return {
    async shareFile({path, fileName, mimeType}) {
      // Without an anchor, the library centres the popover on an iPad.
      const {success} = await share.open({
        url: getFileUrl(path),
        type: mimeType,
        subject: fileName,
        failOnCancel: false,
      });
      return success ? 'shared' : 'cancelled';
    },
  };
}
