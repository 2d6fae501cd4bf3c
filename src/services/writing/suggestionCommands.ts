import { Mutex } from 'async-mutex';
import { keyBy } from 'es-toolkit';
import { buildContentChange } from '../../domain/blocks/buildContentChange';
import { UserFacingError } from '../../domain/errors';
import { getPageTitle } from '../../domain/pages/pageText';
import { updateRecord, type RecordChange } from '../../domain/records/recordChanges';
import type { Block } from '../../domain/records/recordTypes';
import { applyTextEdit, readEditSuggestions, type EditSuggestion } from '../../domain/writing/editSuggestions';
import type { Project } from '../../domain/writing/project';
import { findRecords } from '../../storage/replica/recordQueries';
import { findLivePages } from '../../storage/writing/projectRepository';
import { commitUndoable, type UndoOperation } from '../workspace/commitUndoable';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { readProject } from './projectCommands';

export interface LocatedSuggestion extends EditSuggestion {
  /** Null when the block's page was deleted. */
  page: { id: string; title: string } | null;
  /** True when the user has changed or removed the text that the suggestion would replace. */
  isOutdated: boolean;
}

/** Each decision rewrites the list, so quick taps must not overlap. */
const getDecisionMutex = defineWorkspaceService(() => new Mutex());

/** Returns the change that stores the undecided `suggestions`. A fully drafted project without any is done. */
export function buildSuggestionsChange(project: Project, suggestions: EditSuggestion[]): RecordChange {
  const stage = suggestions.length > 0 ? 'editing' : 'done';
  return updateRecord('writingProject', project.id, {
    editSuggestions: suggestions,
    ...(project.stage !== 'drafting' && { stage }),
  });
}

async function readBlocks({ database }: Workspace, suggestions: EditSuggestion[]): Promise<Record<string, Block>> {
  const blockIds = suggestions.map(({ blockId }) => blockId);
  return keyBy(await findRecords(database, 'block', blockIds), ({ id }) => id);
}

export async function listSuggestions(workspace: Workspace, projectId: string): Promise<LocatedSuggestion[]> {
  const suggestions = readEditSuggestions(await readProject(workspace, projectId));
  const blocksById = await readBlocks(workspace, suggestions);
  const pageIds = Object.values(blocksById).map(({ pageId }) => pageId);
  const pagesById = keyBy(await findLivePages(workspace.database, pageIds), ({ id }) => id);

  return suggestions.map(suggestion => {
    const block = blocksById[suggestion.blockId];
    const page = block && pagesById[block.pageId];
    if (!page) return { ...suggestion, page: null, isOutdated: true };
    const isOutdated = applyTextEdit(block, suggestion) === null;
    return { ...suggestion, page: { id: page.id, title: getPageTitle(page) }, isOutdated };
  });
}

async function buildRemovalChange(workspace: Workspace, projectId: string, ids: string[]): Promise<RecordChange> {
  const project = await readProject(workspace, projectId);
  const undecidedSuggestions = readEditSuggestions(project).filter(({ id }) => !ids.includes(id));
  return buildSuggestionsChange(project, undecidedSuggestions);
}

/**
 * Replaces only each suggestion's words in its block's current text, so the user's other edits stay. A suggestion that
 * no longer applies stays undecided.
 */
export function acceptSuggestions(workspace: Workspace, projectId: string, ids: string[]): Promise<UndoOperation> {
  return getDecisionMutex(workspace).runExclusive(async () => {
    const suggestions = (await listSuggestions(workspace, projectId)).filter(
      ({ id, isOutdated }) => !isOutdated && ids.includes(id),
    );
    const blocksById = await readBlocks(workspace, suggestions);
    const changesByBlockId = new Map<string, RecordChange>();
    const acceptedIds: string[] = [];

    for (const suggestion of suggestions) {
      const block = blocksById[suggestion.blockId];
      const text = block ? applyTextEdit(block, suggestion) : null;
      if (!block || text === null) continue;
      blocksById[block.id] = { ...block, content: { ...block.content, text } };
      changesByBlockId.set(block.id, buildContentChange(block, { text }));
      acceptedIds.push(suggestion.id);
    }
    if (acceptedIds.length === 0)
      throw new UserFacingError('This passage has changed, so the suggestion no longer applies.');

    const removalChange = await buildRemovalChange(workspace, projectId, acceptedIds);
    return commitUndoable(workspace, 'suggestion.accept', [...changesByBlockId.values(), removalChange]);
  });
}

export function rejectSuggestions(workspace: Workspace, projectId: string, ids: string[]): Promise<UndoOperation> {
  return getDecisionMutex(workspace).runExclusive(async () =>
    commitUndoable(workspace, 'suggestion.reject', [await buildRemovalChange(workspace, projectId, ids)]),
  );
}
