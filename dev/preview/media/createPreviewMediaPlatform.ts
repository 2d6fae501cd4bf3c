import type { MediaPlatform } from '../../../src/platform/mediaPlatform';
import { getPreviewFileStore } from './getPreviewFileStore';
import { createPreviewPickers } from './createPreviewPickers';
import { createPreviewShareSheet } from './createPreviewShareSheet';

export function createPreviewMediaPlatform(): MediaPlatform {
  const files = getPreviewFileStore();
  return { files, pickers: createPreviewPickers(files), shareSheet: createPreviewShareSheet(files) };
}
