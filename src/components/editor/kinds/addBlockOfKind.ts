import type { BlockType } from '../../../domain/records/recordTypes';
import { addBlock } from '../../../services/editor/blockCommands';
import type { EditorSession } from '../../../services/editor/EditorSession';
import { findSlashCommand } from '../../../services/editor/findSlashCommand';
import { blockKinds, filterBlockTypes } from './blockKinds';

export function addBlockOfKind(session: EditorSession, type: BlockType): void {
  addBlock(session, { type, content: blockKinds[type].createContent?.() ?? { text: '' } });
}

/** Adds the first kind that matches the typed slash command. Returns false when there is none. */
export function submitSlashCommand(session: EditorSession): boolean {
  const query = findSlashCommand(session)?.query;
  const [type] = query ? filterBlockTypes(query) : [];
  if (type) addBlockOfKind(session, type);
  return type !== undefined;
}
