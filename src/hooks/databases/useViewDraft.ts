import { useRef, useState } from 'react';
import type { PropertyDefinition, ViewSettings } from '../../domain/databases/databaseTypes';
import { removeMissingProperties } from '../../domain/databases/views/repairView';
import type { DatabaseView } from '../../domain/records/recordTypes';
import { useUpdateView } from './useUpdateView';

export interface ViewDraft {
  view: DatabaseView;
  /** Shows and saves new settings. A function receives the latest state, for callers that run after a render. */
  changeView(settings: ViewSettings | ((view: DatabaseView) => ViewSettings)): void;
}

/** A copy of a view that changes synchronously, so that each quick edit builds on the one before it. */
export function useViewDraft(storedView: DatabaseView, properties: readonly PropertyDefinition[]): ViewDraft {
  const updateView = useUpdateView(storedView.id);
  const [view, setView] = useState(() => ({ ...storedView, ...removeMissingProperties(storedView, properties) }));
  const latestViewRef = useRef(view);

  return {
    view,
    changeView(update) {
      const settings = typeof update === 'function' ? update(latestViewRef.current) : update;
      latestViewRef.current = { ...latestViewRef.current, ...settings };
      setView(latestViewRef.current);
      updateView(settings);
    },
  };
}
