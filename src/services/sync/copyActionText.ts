import { getActionText } from '../../domain/sync/describeAction';
import type { Workspace } from '../workspace/Workspace';

/** Copies the text of the queued action with `counter` to the clipboard. */
export async function copyActionText({ queue, platform }: Workspace, counter: number): Promise<void> {
  const actions = await queue.read([counter]);
  platform.clipboard.setText(actions.map(getActionText).join('\n'));
}
