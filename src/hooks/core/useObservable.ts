import { useSyncExternalStore } from 'react';
import type { Observable } from '../../platform/device';

/** Subscribes to `observable`. `select` must return a primitive or a stable reference. */
export function useObservable<State, Selected>(
  observable: Observable<State>,
  select: (state: State) => Selected,
): Selected {
  return useSyncExternalStore(observable.subscribe, () => select(observable.getState()));
}
