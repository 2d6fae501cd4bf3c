import type { Workspace } from '../workspace/Workspace';

export function startAudio(_workspace: Workspace): void {}
