import { startAi } from '../ai/startAi';
import { startAudio } from '../audio/startAudio';
import { startPdfIndexing } from '../documents/PdfIndexer';
import { startMedia } from '../media/startMedia';
import { startSearch } from '../search/startSearch';
import { startSurfaces } from '../surfaces/startSurfaces';
import { startAutomaticSync } from '../sync/startAutomaticSync';
import { startWriting } from '../writing/startWriting';
import type { Workspace } from './Workspace';

/** Starts the background work of a signed-in workspace. Each part stops when the workspace closes. */
export function startWorkspace(workspace: Workspace): void {
  startAutomaticSync(workspace);
  startAi(workspace);
  startAudio(workspace);
  startMedia(workspace);
  startPdfIndexing(workspace);
  startSearch(workspace);
  startSurfaces(workspace);
  startWriting(workspace);
}
