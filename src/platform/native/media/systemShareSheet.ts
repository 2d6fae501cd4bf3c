import Share, { type ShareOptions } from 'react-native-share';
import { sanitizeFileName } from '../../../domain/media/fileNames';
import { getSharedCopyDirectory, type ShareSheet } from '../../files';
import { convertPathToUri } from './fileUris';
import { systemFileStore } from './systemFileStore';
import { waitForSheetDismissal } from './waitForSheetDismissal';

async function openShareSheet(options: ShareOptions): Promise<void> {
  await waitForSheetDismissal();
  await Share.open({ ...options, failOnCancel: false });
}

export const systemShareSheet: ShareSheet = {
  shareText: ({ title, text }) => openShareSheet({ title, subject: title, message: text }),

  // Android shares only from the cache directory, and the receiving app reads after the sheet has closed.
  // The copy therefore stays until the next share.
  async shareFile({ path, name, mime }) {
    const directory = getSharedCopyDirectory(systemFileStore);
    const copyPath = `${directory}/${sanitizeFileName(name)}`;
    await systemFileStore.deletePath(directory);
    await systemFileStore.copyFile(path, copyPath);
    await openShareSheet({ url: convertPathToUri(copyPath), type: mime });
  },
};
