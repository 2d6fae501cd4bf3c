import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../../platform/device';
import { readPreference, writePreference, type Preference } from '../../storage/preferences';
import { defineWorkspaceService, type Workspace } from './Workspace';

/** A preference that both services and screens change. Observers see its default value until the first `read`. */
export interface StoredState<Value> extends Observable<Value> {
  read(): Promise<Value>;
  /** Stores the result of `getValue`, then notifies observers. */
  update(getValue: (value: Value) => Value): Promise<Value>;
}

export function defineStoredState<Value>(preference: Preference<Value>): (workspace: Workspace) => StoredState<Value> {
  return defineWorkspaceService(({ preferences }): StoredState<Value> => {
    const { getState, setState, subscribe } = createStore<Value>(() => preference.defaultValue);
    const mutex = new Mutex();
    let isLoaded = false;

    function update(getValue: (value: Value) => Value): Promise<Value> {
      return mutex.runExclusive(async () => {
        const storedValue = isLoaded ? getState() : await readPreference(preferences, preference);
        const value = getValue(storedValue);
        if (value !== storedValue) await writePreference(preferences, preference, value);
        isLoaded = true;
        setState(value, true);
        return value;
      });
    }

    return { getState, subscribe, update, read: () => update(value => value) };
  });
}
