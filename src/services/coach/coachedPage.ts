import { Mutex } from 'async-mutex';
import { buildContentChange } from '../../domain/blocks/buildContentChange';
import { applySuggestion, type Suggestion, type TextSegment } from '../../domain/coach/suggestions';
import { UserFacingError } from '../../domain/errors';
import { deriveTitle } from '../../domain/pages/deriveTitle';
import { getBlockText } from '../../domain/pages/pageText';
import type { Block } from '../../domain/records/recordTypes';
import { isProseBlock } from '../../domain/writing/editSuggestions';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import { createMarkdownPage } from '../pages/markdownPages';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';

/** Each edit rewrites its block, so two quick edits of one block must not overlap. */
const getEditMutex = defineWorkspaceService(() => new Mutex());

/** A quote holds someone else's words. */
function isOwnProse(block: Block): boolean {
  return isProseBlock(block) && block.type !== 'quote';
}

export async function readPageSegments({ database }: Workspace, pageId: string): Promise<TextSegment[]> {
  const blocks = await listPageBlocks(database, pageId);
  const segments = blocks.filter(isOwnProse).map(block => ({ id: block.id, text: getBlockText(block) }));
  return segments.filter(({ text }) => text.trim() !== '');
}

/** Applies `suggestion` to the present text of its block, and returns the suggestion that undoes it. */
export function applySuggestionToPage(workspace: Workspace, suggestion: Suggestion): Promise<Suggestion> {
  return getEditMutex(workspace).runExclusive(async () => {
    const block = await findRecord(workspace.database, 'block', suggestion.segment.id);
    if (!block || !isOwnProse(block)) throw new UserFacingError('This paragraph is no longer on the page.');
    const { text, inverse } = applySuggestion(suggestion, getBlockText(block));
    await workspace.store.commitAction('block.edit', [buildContentChange(block, { text })]);
    return inverse;
  });
}

/** Creates a page from typed text, and returns its id. */
export function saveTextAsPage(workspace: Workspace, text: string): Promise<string> {
  return createMarkdownPage(workspace, { title: deriveTitle(text) }, text);
}
