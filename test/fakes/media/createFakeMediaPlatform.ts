import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createElement } from 'react';
import { assertFileSize } from '../../../src/domain/media/fileSizes';
import type { EngineViewProps } from '../../../src/platform/engineView';
import type { FilePickers, LocalFile, PickedFile, ShareSheet } from '../../../src/platform/files';
import type { MediaPlatform } from '../../../src/platform/mediaPlatform';
import type { AudioOutputProps, VideoPlayerProps } from '../../../src/platform/players';
import { createBlobFileStore, type BlobFileStore } from './createBlobFileStore';
import { storePickedBlob } from './storePickedBlob';

const ASSET_DIRECTORY = path.resolve('assets');

function createFakePickers(files: BlobFileStore) {
  const selection: PickedFile[] = [];
  const takeSelection = async (): Promise<PickedFile[]> => selection.splice(0);
  const pickers: FilePickers = {
    pickFromLibrary: takeSelection,
    captureWithCamera: takeSelection,
    async pickDocuments({ maxBytes }) {
      const pickedFiles = await takeSelection();
      for (const { byteCount } of pickedFiles) assertFileSize(byteCount, maxBytes);
      return pickedFiles;
    },
  };

  /** Writes a temporary file that the next picker returns. Without one, the picker is cancelled. */
  async function selectFile(name: string, mime: string, content: string | Uint8Array): Promise<PickedFile> {
    const blob = new Blob([typeof content === 'string' ? content : new Uint8Array(content)], { type: mime });
    const file = await storePickedBlob(files, name, blob);
    selection.push(file);
    return file;
  }

  return { ...pickers, selectFile };
}

function createFakeShareSheet(files: BlobFileStore) {
  const sharedTexts: { title: string; text: string }[] = [];
  const sharedFiles: (LocalFile & { bytes: Uint8Array })[] = [];
  const shareSheet: ShareSheet = {
    shareText: async content => void sharedTexts.push(content),
    shareFile: async file => void sharedFiles.push({ ...file, bytes: await files.readBytes(file.path) }),
  };
  return { ...shareSheet, sharedTexts, sharedFiles };
}

export function createFakeMediaPlatform() {
  const files = createBlobFileStore(new Map<string, Blob>(), {
    getUri: async filePath => `file://${filePath}`,
    readAssetBytes: async assetPath => new Uint8Array(await readFile(path.join(ASSET_DIRECTORY, assetPath))),
  });
  return {
    files,
    pickers: createFakePickers(files),
    shareSheet: createFakeShareSheet(files),
    AudioOutput: (props: AudioOutputProps) => createElement('AudioOutput', props),
    VideoPlayer: (props: VideoPlayerProps) => createElement('VideoPlayer', props),
    EngineView: (props: EngineViewProps) => createElement('EngineView', props),
  } satisfies MediaPlatform;
}
