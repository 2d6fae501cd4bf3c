import type { Workspace } from '../workspace/Workspace';

export function startSearch(_workspace: Workspace): void {}
