import type { Workspace } from '../workspace/Workspace';

export function startWriting(_workspace: Workspace): void {}
