import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../../platform/device';
import { readPreference, writePreference, type Preference } from '../../storage/preferences';
import { defineWorkspaceService, type Workspace } from './Workspace';

/** A preference that both services and screens change. Observers see its default value until `isLoaded`. */
export interface StoredState<Value> extends Observable<Value> {
  isLoaded: Observable<boolean>;
  read(): Promise<Value>;
  /** Stores the result of `getValue`, then notifies observers. */
  update(getValue: (value: Value) => Value): Promise<Value>;
}

export function defineStoredState<Value>(preference: Preference<Value>): (workspace: Workspace) => StoredState<Value> {
  return defineWorkspaceService(({ preferences, runInBackground }): StoredState<Value> => {
    const { getState, setState, subscribe } = createStore<Value>(() => preference.defaultValue);
    const mutex = new Mutex();
    const isLoaded = createStore(() => false);

    function update(getValue: (value: Value) => Value): Promise<Value> {
      return mutex.runExclusive(async () => {
        const storedValue = isLoaded.getState() ? getState() : await readPreference(preferences, preference);
        const value = getValue(storedValue);
        if (value !== storedValue) await writePreference(preferences, preference, value);
        setState(value, true);
        isLoaded.setState(true);
        return value;
      });
    }

    const read = (): Promise<Value> => update(value => value);
    runInBackground(`Read preference ${preference.key}`, read);
    return { getState, subscribe, isLoaded, read, update };
  });
}
