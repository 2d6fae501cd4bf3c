import { omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';

/** The completed fraction of each running upload or download, by media id. */
export const getTransferProgress = defineWorkspaceService(() => createStore<Record<string, number>>(() => ({})));

export async function trackTransfer<Result>(
  workspace: Workspace,
  mediaId: string,
  transfer: (onProgress: (fraction: number) => void) => Promise<Result>,
): Promise<Result> {
  const progress = getTransferProgress(workspace);
  progress.setState({ [mediaId]: 0 });
  try {
    return await transfer(fraction => {
      // A throttled progress event can arrive after the transfer has ended.
      if (mediaId in progress.getState()) progress.setState({ [mediaId]: fraction });
    });
  } finally {
    progress.setState(fractions => omit(fractions, [mediaId]), true);
  }
}
