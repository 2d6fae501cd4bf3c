import type { ChatAnswer, ChatSettings } from '../../domain/chat/chatMessages';
import { createRecord, deleteRecord, restoreRecord, updateRecord } from '../../domain/records/recordChanges';
import { truncateToLine } from '../../domain/text/truncateToLine';
import { listChatMessages } from '../../storage/chat/chatRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import { buildCitedPage } from '../ai/noteSources';
import type { Workspace } from '../workspace/Workspace';

const MAX_TITLE_LENGTH = 100;

function buildTitle(question: string): string {
  return truncateToLine(question, MAX_TITLE_LENGTH);
}

/** Saves `text` as the thread's next question. The first question creates the thread with `settings`. */
export async function addQuestion(
  { database, store }: Workspace,
  threadId: string,
  settings: ChatSettings,
  text: string,
): Promise<void> {
  const hasThread = (await findRecord(database, 'chatThread', threadId))?.deletedAt === null;
  const lastMessage = (await listChatMessages(database, threadId)).at(-1);
  const nowMs = store.getTime();
  const createdAt = new Date(nowMs).toISOString();
  // Ordering by time keeps each exchange together when two offline devices add to one thread.
  const order = Math.max(nowMs, (lastMessage?.order ?? 0) + 2);
  await store.commitAction('chat.ask', [
    ...(hasThread ? [] : [createRecord('chatThread', { ...settings, title: buildTitle(text), createdAt }, threadId)]),
    createRecord('chatMessage', { threadId, role: 'user', text, order, createdAt }),
  ]);
}

export function updateChatSettings(
  { store }: Workspace,
  threadId: string,
  settings: Partial<ChatSettings>,
): Promise<void> {
  return store.commitAction('chat.update', [updateRecord('chatThread', threadId, settings)]);
}

/** Deletes a thread with its messages, and returns a function that restores them. */
export async function deleteChatThread({ database, store }: Workspace, threadId: string): Promise<() => Promise<void>> {
  const messages = await listChatMessages(database, threadId);
  function commitToAll(kind: string, buildChange: typeof deleteRecord): Promise<void> {
    const messageChanges = messages.map(({ id }) => buildChange('chatMessage', id));
    return store.commitAction(kind, [buildChange('chatThread', threadId), ...messageChanges]);
  }
  await commitToAll('chat.delete', deleteRecord);
  return () => commitToAll('chat.restore', restoreRecord);
}

/** Creates a page from an answer and returns its id. */
export async function saveAnswerAsPage(workspace: Workspace, question: string, answer: ChatAnswer): Promise<string> {
  const fields = { title: buildTitle(question), icon: 'chat-outline' };
  const { pageId, changes } = await buildCitedPage(workspace, fields, {
    text: answer.text,
    sources: answer.citedSources,
  });
  await workspace.store.commitAction('page.create', changes);
  return pageId;
}
