import { startAi } from '../ai/startAi';
import { startMedia } from '../media/startMedia';
import { startSearch } from '../search/startSearch';
import { startSurfaces } from '../surfaces/startSurfaces';
import { startAutomaticSync } from '../sync/startAutomaticSync';
import type { Workspace } from './Workspace';

/** Starts the background work of a signed-in workspace. Each part stops when the workspace closes. */
export function startWorkspace(workspace: Workspace): void {
  startAutomaticSync(workspace);
  startAi(workspace);
  startMedia(workspace);
  startSearch(workspace);
  startSurfaces(workspace);
}
