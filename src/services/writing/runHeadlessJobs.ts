import type { PlatformServices } from '../../platform/PlatformServices';
import { createServices } from '../createServices';
import { getRunMonitor } from './RunMonitor';

/** Runs overnight jobs when Android starts the process without the app. */
export async function runHeadlessJobs(platform: PlatformServices): Promise<void> {
  const workspace = await createServices(platform).session.restoreSession();
  if (workspace) await getRunMonitor(workspace).runPendingJobs();
}
