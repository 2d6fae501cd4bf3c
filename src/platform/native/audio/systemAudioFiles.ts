import { Platform, TurboModuleRegistry, type TurboModule } from 'react-native';
import { concatAudioFiles, getAudioDuration } from 'react-native-audio-api';
import type { AudioFiles } from '../../audioPlatform';
import { convertPathToUri } from '../media/fileUris';
import { systemFileStore } from '../media/systemFileStore';

interface AudioClipModule extends TurboModule {
  exportClip(sourcePath: string, startSec: number, durationSec: number, outputPath: string): Promise<void>;
}

const CLIP_FORMAT =
  Platform.OS === 'ios' ? { name: 'clip.m4a', mime: 'audio/mp4' } : { name: 'clip.wav', mime: 'audio/wav' };
const SEGMENT_FORMAT = { name: 'Recording.m4a', mime: 'audio/mp4' };

export const systemAudioFiles: AudioFiles = {
  // The library reads only the file's metadata, and rejects when there is none.
  getDurationSec: path => getAudioDuration(convertPathToUri(path)).catch(() => null),

  async exportClip(sourcePath, { startSec, durationSec }, outputDirectory) {
    const path = `${outputDirectory}/${CLIP_FORMAT.name}`;
    await systemFileStore.createDirectory(outputDirectory);
    // AVAssetExportSession refuses to replace a file.
    await systemFileStore.deletePath(path);
    const clipModule = TurboModuleRegistry.getEnforcing<AudioClipModule>('SheafAudioClip');
    await clipModule.exportClip(sourcePath, startSec, durationSec, path);
    return { path, ...CLIP_FORMAT };
  },

  // The library copies the AAC packets without encoding them again.
  async concatenateChunks(chunkPaths, outputDirectory) {
    const path = `${outputDirectory}/${SEGMENT_FORMAT.name}`;
    await systemFileStore.createDirectory(outputDirectory);
    await concatAudioFiles(chunkPaths.map(convertPathToUri), convertPathToUri(path));
    return { path, ...SEGMENT_FORMAT };
  },
};
