import { delay } from 'es-toolkit';
import { throwIfAborted } from '../../domain/async/abortSignals';
import { UserFacingError } from '../../domain/errors';
import { createId } from '../../domain/records/recordIds';
import type { SkippedFile } from '../../domain/transfer/importTypes';
import type { ContentCounts } from '../../domain/transfer/planSummary';
import { getAccountTemporaryDirectory } from '../workspace/accountDirectories';
import type { Workspace } from '../workspace/Workspace';

export interface TransferProgress {
  label: string;
  completedCount: number;
  totalCount: number;
}

export interface TransferContext {
  signal?: AbortSignal;
  onProgress?(progress: TransferProgress): void;
}

export interface TransferReport {
  counts: ContentCounts;
  skippedFiles: SkippedFile[];
}

const SLICE_DURATION_MS = 40;

/** Holds unpacked archives and finished exports. It is emptied when a transfer is dismissed. */
export function getTransferDirectory(workspace: Workspace): string {
  return `${getAccountTemporaryDirectory(workspace)}/transfer`;
}

/** Returns a path in the transfer directory at which no file exists yet. */
export function createTransferPath(workspace: Workspace): string {
  return `${getTransferDirectory(workspace)}/${createId()}`;
}

/** Processes `items` in order. Between time slices it reports progress and lets the screen handle input. */
export async function processInSlices<Item>(
  { signal, onProgress }: TransferContext,
  label: string,
  items: readonly Item[],
  processItem: (item: Item, index: number) => Promise<void>,
): Promise<void> {
  let sliceStartMs = 0;
  for (const [index, item] of items.entries()) {
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      onProgress?.({ label, completedCount: index, totalCount: items.length });
      await delay(0);
      sliceStartMs = Date.now();
    }
    throwIfAborted(signal);
    await processItem(item, index);
  }
}

/** Runs `operation` on one file. An error that is about the file is added to `skippedFiles`, and any other is rethrown. */
export async function runOrSkip<Result>(
  path: string,
  skippedFiles: SkippedFile[],
  operation: () => Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation();
  } catch (error) {
    // The parsers are recursive, so extreme nesting overflows the call stack.
    if (error instanceof RangeError) skippedFiles.push({ path, reason: 'This file is nested too deeply to read.' });
    else if (error instanceof UserFacingError) skippedFiles.push({ path, reason: error.message });
    else throw error;
    return null;
  }
}
