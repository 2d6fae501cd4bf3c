import type { StoreApi } from 'zustand/vanilla';
import { showOpenToast } from '../../hooks/core/toasts';
import { activeRoute, openScreen } from '../../navigation/navigator';
import type { TransferKind, TransferState, TransferStep } from '../../services/transfer/TransferSession';
import { transferTitles } from './transferFormats';

const phaseDescriptions: Record<TransferStep['phase'], string | null> = {
  idle: null,
  cancelled: null,
  running: 'in progress',
  importPreview: 'ready to start',
  restorePreview: 'ready to start',
  imported: 'finished',
  restored: 'finished',
  exported: 'ready to save',
  failed: 'stopped',
};

/** Returns null when `step` has nothing to show. */
export function describeTransfer(kind: TransferKind, step: TransferStep): string | null {
  const phaseDescription = phaseDescriptions[step.phase];
  return phaseDescription && `${transferTitles[kind]} ${phaseDescription}`;
}

/** Shows a toast when the running step in `state` ends, unless its screen is open by then. */
export function announceStepEnd(state: StoreApi<TransferState>): void {
  const unsubscribe = state.subscribe(({ kind, step }) => {
    if (step.phase === 'running') return;
    unsubscribe();
    const message = describeTransfer(kind, step);
    if (message && activeRoute.getState().route?.name !== 'Transfer')
      showOpenToast(message, () => openScreen('Transfer'));
  });
}
