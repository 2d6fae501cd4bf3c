import { Mutex } from 'async-mutex';
import { useState } from 'react';
import { useRunOperation, type RunOperation } from './useRunOperation';

/** Like `useRunOperation`, but ignores calls while an operation is running, so that a double tap acts once. */
export function useRunExclusiveOperation(): RunOperation {
  const runOperation = useRunOperation();
  const [mutex] = useState(() => new Mutex());
  return operation => {
    if (!mutex.isLocked()) runOperation(workspace => mutex.runExclusive(() => operation(workspace)));
  };
}
