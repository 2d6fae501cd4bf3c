import type { MediaPlatform } from '../../mediaPlatform';
import { systemFileStore } from './systemFileStore';
import { systemPickers } from './systemPickers';
import { systemShareSheet } from './systemShareSheet';

export function createMediaPlatform(): MediaPlatform {
  return { files: systemFileStore, pickers: systemPickers, shareSheet: systemShareSheet };
}
