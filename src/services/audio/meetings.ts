import { formatTodoText, getTodoBlockId, type ActionItem } from '../../domain/audio/actionItems';
import { buildTranscriptFields, readTranscriptLines } from '../../domain/audio/transcriptLines';
import { escapeInline } from '../../domain/inline/parseInline';
import { updateRecord } from '../../domain/records/recordChanges';
import { deriveId } from '../../domain/records/recordIds';
import type { Workspace } from '../workspace/Workspace';
import { readRecording } from './readRecording';
import { buildMissingBlocks, type IdentifiedBlock } from './recordingBlocks';

/** Appends `items` to the meeting's page as todos. An item that is already a todo is left as the user has it. */
export async function addActionItemsAsTodos(
  workspace: Workspace,
  recordingId: string,
  items: readonly ActionItem[],
): Promise<void> {
  const { pageId } = await readRecording(workspace, recordingId);
  if (!pageId) throw new Error(`The meeting with recordingId ${recordingId} has no pageId`);

  const heading: IdentifiedBlock = {
    id: deriveId('actionItemsHeading', recordingId),
    fields: { type: 'h2', content: { text: 'Action items' } },
  };
  const todos = items.map((item): IdentifiedBlock => {
    const content = { text: escapeInline(formatTodoText(item)) };
    return {
      id: getTodoBlockId(recordingId, item),
      fields: { type: 'todo', content, checked: false, dueDate: item.dueDate },
    };
  });
  await workspace.store.commitAction('page.append', await buildMissingBlocks(workspace, pageId, [heading, ...todos]));
}

export async function editTranscriptLine(
  workspace: Workspace,
  recordingId: string,
  lineIndex: number,
  text: string,
): Promise<void> {
  const lines = readTranscriptLines(await readRecording(workspace, recordingId));
  const fields = buildTranscriptFields(lines.map((line, index) => (index === lineIndex ? { ...line, text } : line)));
  await workspace.store.commitAction('recording.update', [updateRecord('recording', recordingId, fields)]);
}
