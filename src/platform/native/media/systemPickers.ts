import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types as systemTypes,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { UserFacingError } from '../../../domain/errors';
import { sanitizeFileName } from '../../../domain/media/fileNames';
import { assertFileSize } from '../../../domain/media/fileSizes';
import type { CaptureOptions, DocumentType, FilePickers, PickedFile } from '../../files';
import { convertUriToPath } from './fileUris';
import { waitForSheetDismissal } from './waitForSheetDismissal';

const UNKNOWN_MIME = 'application/octet-stream';

function getSystemType(type: DocumentType): string {
  switch (type) {
    case 'any':
      return systemTypes.allFiles;
    case 'image':
      return systemTypes.images;
    case 'text':
      return Platform.OS === 'ios' ? 'public.text' : 'text/*';
    default:
      return systemTypes[type];
  }
}

/** "compatible" converts HEIC and HEVC, which the account's other devices may not display. */
function buildCaptureOptions({ kind, maxDimension = 0 }: CaptureOptions): OptionsCommon {
  return {
    mediaType: kind === 'image' ? 'photo' : 'video',
    assetRepresentationMode: 'compatible',
    maxWidth: maxDimension,
    maxHeight: maxDimension,
  };
}

function readAssets({ assets = [], errorCode, errorMessage }: ImagePickerResponse): PickedFile[] {
  if (errorCode === 'camera_unavailable') throw new UserFacingError('This device has no camera that Sheaf can use.');
  if (errorCode) throw new Error(`Image picker failed with errorCode ${errorCode}: ${errorMessage}`);
  return assets.flatMap(({ uri, fileName = 'Untitled', type = UNKNOWN_MIME, fileSize = 0 }) =>
    uri ? [{ path: convertUriToPath(uri), name: fileName, mime: type, byteCount: fileSize }] : [],
  );
}

async function copyDocument({ uri, name, type, size }: DocumentPickerResponse): Promise<PickedFile> {
  const fileName = name ?? 'Untitled';
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: sanitizeFileName(fileName) }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  return { path: convertUriToPath(copy.localUri), name: fileName, mime: type ?? UNKNOWN_MIME, byteCount: size ?? 0 };
}

export const systemPickers: FilePickers = {
  async pickFromLibrary({ allowsMultiple, ...options }) {
    await waitForSheetDismissal();
    const selectionLimit = allowsMultiple ? 0 : 1;
    return readAssets(await launchImageLibrary({ ...buildCaptureOptions(options), selectionLimit }));
  },

  async captureWithCamera(options) {
    await waitForSheetDismissal();
    return readAssets(await launchCamera(buildCaptureOptions(options)));
  },

  async pickDocuments({ types, allowsMultiple = false, maxBytes }) {
    await waitForSheetDismissal();
    try {
      const documents = await pick({ type: types.map(getSystemType), allowMultiSelection: allowsMultiple });
      for (const { size } of documents) assertFileSize(size ?? 0, maxBytes);
      return await Promise.all(documents.map(copyDocument));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },
};
