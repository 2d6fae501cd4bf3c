import type { Workspace } from '../workspace/Workspace';

export function startAi(_workspace: Workspace): void {}
