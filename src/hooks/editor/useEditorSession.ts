import { useEffect, useState } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { EditorSession } from '../../services/editor/EditorSession';
import { showToast } from '../core/toasts';

async function closeSession(session: EditorSession): Promise<void> {
  await session.close();
  if (session.document.autosave.status.getState().hasFailed) {
    showToast('Your last changes aren’t saved yet. Keep Sheaf open while it tries again.', { kind: 'error' });
  }
}

/** Opens a session for the page, and saves and closes it on unmount. Null during the first render. */
export function useEditorSession(pageId: string, targetBlockId?: string): EditorSession | null {
  const workspace = useWorkspace();
  const [session, setSession] = useState<EditorSession | null>(null);

  useEffect(() => {
    const openedSession = new EditorSession(workspace, pageId);
    setSession(openedSession);
    workspace.runInBackground('Load page', () => openedSession.loadPage(targetBlockId));
    return () => void closeSession(openedSession);
  }, [workspace, pageId, targetBlockId]);

  return session;
}
