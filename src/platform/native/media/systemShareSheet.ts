import Share from 'react-native-share';
import { sanitizeFileName } from '../../../domain/media/fileNames';
import { getSharedCopyDirectory, type ShareSheet } from '../../files';
import { convertPathToUri } from './fileUris';
import { systemFileStore } from './systemFileStore';

export const systemShareSheet: ShareSheet = {
  async shareText({ title, text }) {
    await Share.open({ title, subject: title, message: text, failOnCancel: false });
  },

  // Android shares only from the cache directory, and the receiving app reads after the sheet has closed.
  // The copy therefore stays until the next share.
  async shareFile({ path, name, mime }) {
    const directory = getSharedCopyDirectory(systemFileStore);
    const copyPath = `${directory}/${sanitizeFileName(name)}`;
    await systemFileStore.deletePath(directory);
    await systemFileStore.copyFile(path, copyPath);
    await Share.open({ url: convertPathToUri(copyPath), type: mime, failOnCancel: false });
  },
};
