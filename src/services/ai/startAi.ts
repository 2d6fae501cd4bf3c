import { getJobRunner } from '../jobs/JobRunner';
import type { Workspace } from '../workspace/Workspace';

export function startAi(workspace: Workspace): void {
  workspace.runInBackground('Resume jobs', () => getJobRunner(workspace).runUntilIdle());
}
