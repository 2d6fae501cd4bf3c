import { createContext } from 'react';

export interface ListPane {
  /** True while the detail pane covers the list. */
  isDetailExpanded: boolean;
  setIsDetailExpanded(isDetailExpanded: boolean): void;
}

/** Null unless the destination shows its list beside the detail. */
export const ListPaneContext = createContext<ListPane | null>(null);

/** True inside the pane that shows the list. */
export const IsInListPaneContext = createContext(false);
