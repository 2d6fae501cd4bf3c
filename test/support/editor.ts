import { replaceRange } from '../../src/domain/editor/contentEdits';
import { getBlockText } from '../../src/domain/pages/pageText';
import type { Block } from '../../src/domain/records/recordTypes';
import { EditorSession } from '../../src/services/editor/EditorSession';
import { InputController } from '../../src/services/editor/InputController';
import { focusBlock } from '../../src/services/editor/linkBinding';
import type { Workspace } from '../../src/services/workspace/Workspace';
import { openTestWorkspace } from './openTestWorkspace';
import { addPage } from './records';

/** Returns "type: text" for each block, indented by two spaces a level. */
export function formatOutline(blocks: readonly (Pick<Block, 'type' | 'content'> & { indentLevel?: number })[]) {
  return blocks.map(block => `${'  '.repeat(block.indentLevel ?? 0)}${block.type}: ${getBlockText(block)}`);
}

/** Sends a session the events that the active block's TextInput would. */
export function createKeyboard(session: EditorSession) {
  const controller = new InputController(session);
  const getText = () => getBlockText(session.getActiveBlock() ?? { content: {} });
  const getCaret = () => session.state.getState().caret ?? { blockId: '', start: 0, end: 0 };
  const getRowKey = () => session.getRowKey(getCaret().blockId);
  const reportText = (text: string) => controller.handleChangeText(getRowKey(), text);
  const insertText = (text: string) => reportText(replaceRange(getText(), getCaret(), text));
  return {
    reportText,
    insertText,
    typeText: (text: string) => [...text].forEach(insertText),
    selectRange: (start: number, end = start) => controller.handleSelectionChange(getRowKey(), { start, end }),
    pressBackspace: () => controller.handleBackspace(getRowKey()),
  };
}

/** Opens a stored page with the caret at the end of its last block. */
export async function openEditor(workspace: Workspace, pageId: string) {
  const session = new EditorSession(workspace, pageId);
  await session.loadPage();
  const getBlock = (index: number) => session.document.listBlocks().at(index) as Block;
  focusBlock(session, getBlock(-1).id);
  return {
    ...createKeyboard(session),
    session,
    getBlock,
    focusBlock: (index: number, offset?: number) => focusBlock(session, getBlock(index).id, offset),
    getOutline: () => formatOutline(session.document.listBlocks()),
    saveEdits: () => session.document.autosave.flush(),
  };
}

export async function openTestEditor(blocks: (string | Partial<Block>)[] = ['']) {
  const workspace = await openTestWorkspace();
  const { pageId } = await addPage(workspace, { title: 'Notes' }, blocks);
  await workspace.store.acknowledgeActions(workspace.queue.entries.getState().map(entry => entry.counter));
  return { workspace, pageId, ...(await openEditor(workspace, pageId)) };
}
