import { difference } from 'es-toolkit';
import { buildPassages, groupSources, type SourceGroup } from '../../../domain/search/buildPassages';
import type { PassageDraft } from '../../../domain/search/passageTypes';
import { buildAdvanceStatement, type QueuedPage } from '../../../storage/search/indexQueue';
import { buildPassageStatements, listSourceKeys, type PassageUpdate } from '../../../storage/search/passageWrites';
import { countPagesWithinSize, listTextSources, loadPdfPageSource } from '../../../storage/search/textSourceRepository';
import type { Workspace } from '../../workspace/Workspace';

const MAX_SLICE_CONTENT_LENGTH = 40_000;

/** One unparsable block must not stop the queue. */
function parseGroup({ platform }: Workspace, pageId: string, group: SourceGroup): PassageDraft[] {
  try {
    return buildPassages(group);
  } catch (error) {
    platform.logError(`Build passages of page ${pageId}`, error);
    return [];
  }
}

async function loadPdfPageGroup({ database }: Workspace, { key, sources }: SourceGroup): Promise<SourceGroup> {
  const source = await loadPdfPageSource(database, sources[0]);
  return { key, sources: [source], contentLength: source.content.length };
}

/** Updates passages, keywords, links and tags. Only the source groups that changed are parsed. */
export async function indexText(workspace: Workspace, queuedPages: readonly QueuedPage[]): Promise<void> {
  const { database } = workspace;
  const queuedIds = queuedPages.map(({ pageId }) => pageId);
  // A page that exceeds the limit by itself is parsed over several slices.
  const pageCount = Math.max(1, await countPagesWithinSize(database, queuedIds, MAX_SLICE_CONTENT_LENGTH));
  const pageIds = queuedIds.slice(0, pageCount);
  const [sourcesByPage, keysByPage] = await Promise.all([
    listTextSources(database, pageIds),
    listSourceKeys(database, pageIds),
  ]);
  const updates: (PassageUpdate & QueuedPage)[] = [];
  let contentLength = 0;

  for (const page of queuedPages.slice(0, pageCount)) {
    const { pageId } = page;
    const storedKeys = keysByPage.get(pageId) ?? [];
    const groups = new Map(groupSources(sourcesByPage[pageId] ?? []).map(group => [group.key, group]));
    const staleSourceKeys = difference(storedKeys, [...groups.keys()]);
    for (const key of storedKeys) groups.delete(key);

    const newPassages: PassageDraft[] = [];
    for (const group of groups.values()) {
      if (contentLength >= MAX_SLICE_CONTENT_LENGTH) break;
      const loadedGroup = group.sources[0].format === 'pdfPage' ? await loadPdfPageGroup(workspace, group) : group;
      newPassages.push(...parseGroup(workspace, pageId, loadedGroup));
      contentLength += loadedGroup.contentLength;
      groups.delete(group.key);
    }
    updates.push({ ...page, staleSourceKeys, newPassages, isComplete: groups.size === 0 });
    if (contentLength >= MAX_SLICE_CONTENT_LENGTH) break;
  }

  await database.executeBatch([
    ...buildPassageStatements(updates),
    buildAdvanceStatement(
      updates.filter(({ isComplete }) => isComplete),
      'text',
    ),
  ]);
}
