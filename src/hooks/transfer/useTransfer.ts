import { useWorkspace } from '../../context/WorkspaceContext';
import {
  getTransferSession,
  type TransferKind,
  type TransferSession,
  type TransferStep,
} from '../../services/transfer/TransferSession';
import { useObservable } from '../core/useObservable';

export function useTransfer(): { session: TransferSession; kind: TransferKind; step: TransferStep } {
  const session = getTransferSession(useWorkspace());
  return { session, ...useObservable(session.state, state => state) };
}
