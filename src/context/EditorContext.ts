import { createContext, useContext, type ReactElement } from 'react';
import type { EditorSession } from '../services/editor/EditorSession';

/** Returns a sheet that calls `onClose` when it has closed. */
export type SheetRenderer = (onClose: () => void) => ReactElement;

/** What the parts of an open editor share. The value changes only with `isReadOnly`. */
export interface Editor {
  session: EditorSession;
  isReadOnly: boolean;
  /** Runs `command` at once, and shows its failure in a toast. */
  runCommand(command: (session: EditorSession) => unknown): void;
  /** Shows a sheet over the editor. The caret is kept, and editing resumes when the sheet closes. */
  openSheet(renderSheet: SheetRenderer): void;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('useEditor was called outside EditorContext');
  return editor;
}
