import { verifyClient } from '../../agent/verifyClient';
import type { ModelFile } from '../../domain/ai/aiSettings';
import { UserFacingError } from '../../domain/errors';
import { createId } from '../../domain/records/recordIds';
import type { FileStore, PickedFile } from '../../platform/files';
import { getAccountDirectory } from '../workspace/accountDirectories';
import type { Workspace } from '../workspace/Workspace';
import { readAiSettings, updateAiSettings } from './aiSettingsStore';

const GGUF_SIGNATURE = 'GGUF';

export function getModelPath(workspace: Workspace, { id }: ModelFile): string {
  return `${getAccountDirectory(workspace)}/models/${id}.gguf`;
}

async function isGgufFile(files: FileStore, { path, byteCount }: PickedFile): Promise<boolean> {
  if (byteCount < GGUF_SIGNATURE.length) return false;
  const signatureBytes = await files.readBytes(path, { offset: 0, length: GGUF_SIGNATURE.length });
  return String.fromCharCode(...signatureBytes) === GGUF_SIGNATURE;
}

/** Stores `modelFile` as this device's model file, or none, and deletes the previous one. */
async function replaceModelFile(workspace: Workspace, modelFile: ModelFile | null): Promise<void> {
  const { files, onDeviceModel } = workspace.platform;

  const { modelFile: previousFile } = await readAiSettings(workspace);
  const hasModel = modelFile !== null || onDeviceModel.getSupport().hasSystemModel;
  await updateAiSettings(workspace, ({ sourceId }) => ({
    modelFile,
    sourceId: sourceId === 'onDevice' && !hasModel ? null : sourceId,
  }));
  if (previousFile) await files.deletePath(getModelPath(workspace, previousFile));
}

/** Lets the user pick a model file. It replaces the current one only after it has produced an answer on this device. */
export async function importModelFile(workspace: Workspace): Promise<void> {
  const { files, pickers, onDeviceModel } = workspace.platform;
  const [pickedFile] = await pickers.pickDocuments({ types: ['any'] });
  if (!pickedFile) return;

  try {
    if (!(await isGgufFile(files, pickedFile))) {
      throw new UserFacingError(`“${pickedFile.name}” isn’t a model file. Choose one in GGUF format.`);
    }
    await verifyClient(onDeviceModel.createClient(pickedFile.path), workspace.closeSignal);
    const modelFile = { id: createId(), name: pickedFile.name, byteCount: pickedFile.byteCount };
    await files.moveFile(pickedFile.path, getModelPath(workspace, modelFile));
    await replaceModelFile(workspace, modelFile);
  } finally {
    await files.deletePath(pickedFile.path);
  }
}

export function removeModelFile(workspace: Workspace): Promise<void> {
  return replaceModelFile(workspace, null);
}
