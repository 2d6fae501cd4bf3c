import { Mutex } from 'async-mutex';
import { keyBy } from 'es-toolkit';
import { buildContentChange } from '../../domain/blocks/buildContentChange';
import { UserFacingError } from '../../domain/errors';
import { getPageTitle } from '../../domain/pages/pageText';
import { updateRecord, type RecordChange } from '../../domain/records/recordChanges';
import { applyTextEdit, readEditSuggestions, type EditSuggestion } from '../../domain/writing/editSuggestions';
import type { Project } from '../../domain/writing/project';
import { findRecord, findRecords } from '../../storage/replica/recordQueries';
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

export async function listSuggestions(workspace: Workspace, projectId: string): Promise<LocatedSuggestion[]> {
  const { database } = workspace;
  const suggestions = readEditSuggestions(await readProject(workspace, projectId));
  const blocks = await findRecords(
    database,
    'block',
    suggestions.map(({ blockId }) => blockId),
  );
  const pages = await findLivePages(
    database,
    blocks.map(({ pageId }) => pageId),
  );
  const blocksById = keyBy(blocks, ({ id }) => id);
  const pagesById = keyBy(pages, ({ id }) => id);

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

/** Replaces only the suggestion's words in the block's current text, so the user's other edits stay. */
export function acceptSuggestion(
  workspace: Workspace,
  projectId: string,
  suggestion: EditSuggestion,
): Promise<UndoOperation> {
  return getDecisionMutex(workspace).runExclusive(async () => {
    const isUndecided = readEditSuggestions(await readProject(workspace, projectId)).some(
      ({ id }) => id === suggestion.id,
    );
    const block = await findRecord(workspace.database, 'block', suggestion.blockId);
    const text = block && applyTextEdit(block, suggestion);
    if (!isUndecided || !block || text === null) {
      throw new UserFacingError('This passage has changed, so the suggestion no longer applies.');
    }

    return commitUndoable(workspace, 'suggestion.accept', [
      buildContentChange(block, { text }),
      await buildRemovalChange(workspace, projectId, [suggestion.id]),
    ]);
  });
}

export function rejectSuggestions(workspace: Workspace, projectId: string, ids: string[]): Promise<UndoOperation> {
  return getDecisionMutex(workspace).runExclusive(async () =>
    commitUndoable(workspace, 'suggestion.reject', [await buildRemovalChange(workspace, projectId, ids)]),
  );
}
