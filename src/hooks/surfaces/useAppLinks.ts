import { useEffect } from 'react';
import { usePlatform } from '../../context/ServicesContext';
import { UserFacingError } from '../../domain/errors';
import { parseAppUrl } from '../../domain/surfaces/appLinks';
import { openDestination, openPage, openScreen } from '../../navigation/navigator';
import { openRecorder } from '../../navigation/openRecorder';
import type { Workspace } from '../../services/workspace/Workspace';
import { findRecord } from '../../storage/replica/recordQueries';
import { useRunOperation } from '../core/useRunOperation';

async function openAppUrl(workspace: Workspace, url: string): Promise<void> {
  const link = parseAppUrl(url);
  if (!link) throw new UserFacingError('Sheaf can’t open that link.');

  switch (link.type) {
    case 'page': {
      // The block may have moved to another page since the link was made.
      const block = link.blockId ? await findRecord(workspace.database, 'block', link.blockId) : null;
      return openPage(block?.pageId ?? link.pageId, link.blockId);
    }
    case 'writing':
      return openScreen('WritingProject', { projectId: link.projectId });
    case 'capture':
      return openScreen('Capture', link.text ? { text: link.text } : undefined);
    case 'search':
      return openScreen('Search', { query: link.query });
    case 'record':
      return openRecorder(workspace);
    case 'focus':
      return openScreen('FocusTimer');
    case 'jobs':
      return openScreen('Jobs');
    case 'home':
      return openDestination('Home');
  }
}

/** Opens each sheaf:// URL that the system delivers. */
export function useAppLinks(): void {
  const { links } = usePlatform();
  const runOperation = useRunOperation();
  useEffect(() => links.subscribe(url => runOperation(workspace => openAppUrl(workspace, url))), [links, runOperation]);
}
