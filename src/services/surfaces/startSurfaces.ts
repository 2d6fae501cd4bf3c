import type { Workspace } from '../workspace/Workspace';

export function startSurfaces(_workspace: Workspace): void {}
