import type { Workspace } from '../workspace/Workspace';

export function startMedia(_workspace: Workspace): void {}
