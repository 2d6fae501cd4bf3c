import { uniq } from 'es-toolkit';
import { createRecord, deleteRecord, updateRecord } from '../../domain/records/recordChanges';
import { parseKeywords, type TopicFormValues } from '../../domain/trackers/topics';
import { findRecord } from '../../storage/replica/recordQueries';
import { commitUndoable, type UndoOperation } from '../workspace/commitUndoable';
import type { Workspace } from '../workspace/Workspace';

/** A feed has at most 100 items, so older marks refer to items that have left it. */
const MAX_READ_ITEM_COUNT = 500;

/** Creates a topic, or updates `topicId`. Returns the topic's id. */
export async function saveTopic({ store }: Workspace, values: TopicFormValues, topicId?: string): Promise<string> {
  const fields = {
    name: values.name.trim(),
    keywords: parseKeywords(values.keywordsText),
    sources: values.sourceIds ?? [],
  };
  const change = topicId ? updateRecord('topic', topicId, fields) : createRecord('topic', fields);
  await store.commitAction('topic.save', [change]);
  return change.id;
}

export function deleteTopic(workspace: Workspace, topicId: string): Promise<UndoOperation> {
  return commitUndoable(workspace, 'topic.delete', [deleteRecord('topic', topicId)]);
}

/** Marks by id and not by time, because a slow source can deliver an older item later. */
export async function markItemsRead(
  { database, store }: Workspace,
  topicId: string,
  itemIds: readonly string[],
): Promise<void> {
  const topic = await findRecord(database, 'topic', topicId);
  if (!topic || itemIds.every(itemId => topic.readItemIds.includes(itemId))) return;
  const readItemIds = uniq([...itemIds, ...topic.readItemIds]).slice(0, MAX_READ_ITEM_COUNT);
  await store.commitAction('topic.markRead', [updateRecord('topic', topicId, { readItemIds })]);
}
