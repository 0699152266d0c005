import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

/** Both functions resolve when the attendee cancels. */
export function createShare() {
  return {
    async shareText({ title, message }) {
      await Share.open({ title, subject: title, message, failOnCancel: false });
    },

    async shareFile({ title, fileName, mimeType, text }) {
      const path = `${CachesDirectoryPath}/${fileName}`;
      await writeFile(path, text, 'utf8');
      await Share.open({ title, url: `file://${path}`, type: mimeType, failOnCancel: false });
    },
  };
}
