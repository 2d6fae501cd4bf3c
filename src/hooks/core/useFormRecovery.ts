import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useWorkspace } from '../../context/WorkspaceContext';

/**
 * Stores the form's values under `key` as they are typed, and restores them when the app was killed with the form open.
 * Leaving the screen, after a save or a confirmed discard, removes them.
 */
export function useFormRecovery<Values extends FieldValues>(
  key: string,
  { subscribe, reset }: Pick<UseFormReturn<Values>, 'subscribe' | 'reset'>,
): void {
  const workspace = useWorkspace();

  useEffect(() => {
    const { preferences, closeSignal, runInBackground } = workspace;
    const storageKey = `formRecovery:${key}`;
    runInBackground('Restore form values', async () => {
      const json = await preferences.getItem(storageKey);
      if (json !== null) reset(values => ({ ...values, ...JSON.parse(json) }), { keepDefaultValues: true });
    });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        runInBackground('Store form values', () => preferences.setItem(storageKey, JSON.stringify(values))),
    });
    return () => {
      unsubscribe();
      if (!closeSignal.aborted) runInBackground('Clear form values', () => preferences.removeItem(storageKey));
    };
  }, [workspace, key, subscribe, reset]);
}
