import { difference } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { getUserMessage, logUnexpectedError, UserFacingError } from '../../domain/errors';
import type { ImportFormat, ImportPlan } from '../../domain/transfer/importTypes';
import { renewPageIds } from '../../domain/transfer/renewPageIds';
import type { LocalFile } from '../../platform/files';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { createBackup } from './backup/createBackup';
import { openBackup, type OpenedBackup } from './backup/openBackup';
import { assertCanRestore, restoreBackup } from './backup/restoreBackup';
import type { ExportReport } from './export/exportFiles';
import { exportMarkdown, type ExportScope } from './export/exportMarkdown';
import { planImport } from './import/planImport';
import { runImport, trashImportedPages, type ImportReport } from './import/runImport';
import {
  getTransferDirectory,
  type TransferContext,
  type TransferProgress,
  type TransferReport,
} from './TransferContext';

export type TransferKind = 'import' | 'export' | 'restore';

export type TransferStep =
  | { phase: 'idle' }
  | { phase: 'running'; progress: TransferProgress | null }
  | { phase: 'importPreview'; plan: ImportPlan }
  | { phase: 'restorePreview'; backup: OpenedBackup }
  | { phase: 'imported'; report: ImportReport }
  | { phase: 'exported'; report: ExportReport }
  | { phase: 'restored'; report: TransferReport }
  | { phase: 'cancelled' }
  /** `retry` is null for a refusal, which would only repeat. */
  | { phase: 'failed'; message: string; retry: (() => Promise<void>) | null };

export interface TransferState {
  kind: TransferKind;
  step: TransferStep;
}

/** Runs one import, export or restore at a time. It outlives its screen, so the user can work meanwhile. */
export class TransferSession {
  readonly state = createStore<TransferState>(() => ({
    kind: 'import',
    step: { phase: 'idle' },
  }));
  /** One for all steps of a transfer, because the files that a preview opens keep its signal. */
  private controller = new AbortController();
  private pickedFiles: readonly LocalFile[] = [];

  constructor(private readonly workspace: Workspace) {
    workspace.onClose(() => this.cancel());
  }

  previewImport(files: readonly LocalFile[], format: ImportFormat): Promise<void> {
    return this.startTransfer('import', files, async context => ({
      phase: 'importPreview',
      plan: await planImport(this.workspace, files, format, context),
    }));
  }

  confirmImport(plan: ImportPlan): Promise<void> {
    let attemptedPlan: ImportPlan | null = null;
    return this.runStep(async context => {
      // A full disk also keeps a failed attempt from moving to the trash.
      if (attemptedPlan) await trashImportedPages(this.workspace, attemptedPlan);
      attemptedPlan = attemptedPlan ? renewPageIds(plan) : plan;
      return { phase: 'imported', report: await runImport(this.workspace, attemptedPlan, context) };
    });
  }

  previewRestore(file: LocalFile): Promise<void> {
    return this.startTransfer('restore', [file], async context => {
      const backup = await openBackup(this.workspace, file, context);
      // A device that has just signed in looks empty until its first pull ends.
      await this.workspace.sync.synchronize();
      await assertCanRestore(this.workspace, backup);
      return { phase: 'restorePreview', backup };
    });
  }

  confirmRestore(backup: OpenedBackup): Promise<void> {
    return this.runStep(async context => ({
      phase: 'restored',
      report: await restoreBackup(this.workspace, backup, context),
    }));
  }

  startMarkdownExport(scope: ExportScope): Promise<void> {
    return this.startTransfer('export', [], async context => ({
      phase: 'exported',
      report: await exportMarkdown(this.workspace, scope, context),
    }));
  }

  startBackup(): Promise<void> {
    return this.startTransfer('export', [], async context => ({
      phase: 'exported',
      report: await createBackup(this.workspace, context),
    }));
  }

  cancel(): void {
    this.controller.abort();
  }

  /** Forgets the transfer and deletes its temporary files, unless it is still running. */
  async dismiss(): Promise<void> {
    if (this.isRunning()) return;
    this.state.setState({ step: { phase: 'idle' } });
    await this.deleteTemporaryFiles();
  }

  isRunning(): boolean {
    return this.state.getState().step.phase === 'running';
  }

  private async deleteTemporaryFiles(keptFiles: readonly LocalFile[] = []): Promise<void> {
    const unusedFiles = difference(this.pickedFiles, keptFiles);
    const paths = [getTransferDirectory(this.workspace), ...unusedFiles.map(file => file.path)];
    this.pickedFiles = keptFiles;
    for (const path of paths) await this.workspace.platform.files.deletePath(path);
  }

  private async startTransfer(
    kind: TransferKind,
    pickedFiles: readonly LocalFile[],
    operation: (context: TransferContext) => Promise<TransferStep>,
  ): Promise<void> {
    if (this.isRunning()) return;
    this.controller = new AbortController();
    this.state.setState({ kind });
    await this.runStep(async context => {
      await this.deleteTemporaryFiles(pickedFiles);
      return operation(context);
    });
  }

  private async runStep(operation: (context: TransferContext) => Promise<TransferStep>): Promise<void> {
    if (this.isRunning()) return;
    const { signal } = this.controller;
    const setStep = (step: TransferStep): void => this.state.setState({ step });
    setStep({ phase: 'running', progress: null });
    try {
      setStep(await operation({ signal, onProgress: progress => setStep({ phase: 'running', progress }) }));
    } catch (error) {
      if (signal.aborted) return setStep({ phase: 'cancelled' });
      logUnexpectedError(this.workspace.platform, 'Run transfer step', error);
      const retry = error instanceof UserFacingError ? null : () => this.runStep(operation);
      setStep({ phase: 'failed', message: getUserMessage(error), retry });
    }
  }
}

export const getTransferSession = defineWorkspaceService(workspace => new TransferSession(workspace));
