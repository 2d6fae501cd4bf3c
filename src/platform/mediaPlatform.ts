import type { FilePickers, FileStore, ShareSheet } from './files';

export interface MediaPlatform {
  files: FileStore;
  pickers: FilePickers;
  shareSheet: ShareSheet;
}
