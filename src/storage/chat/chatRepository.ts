import type { ChatMessage, ChatThread } from '../../domain/records/recordTypes';
import type { SqlDatabase } from '../../platform/storage';
import { queryRecords } from '../replica/recordQueries';

/** Returns the threads whose messages contain `searchText`, most recently active first. */
export function listChatThreads(database: SqlDatabase, searchText: string, limit: number): Promise<ChatThread[]> {
  return queryRecords(
    database,
    'chatThread',
    `SELECT chat_threads.* FROM chat_threads JOIN chat_messages ON thread_id = chat_threads.id
     WHERE chat_threads.deleted_at IS NULL
     GROUP BY chat_threads.id HAVING max(instr(lower(text), lower(?))) > 0
     ORDER BY max(chat_messages.created_at) DESC LIMIT ?`,
    [searchText, limit],
  );
}

export function listChatMessages(database: SqlDatabase, threadId: string): Promise<ChatMessage[]> {
  return queryRecords(
    database,
    'chatMessage',
    'SELECT * FROM chat_messages WHERE thread_id = ? AND deleted_at IS NULL ORDER BY "order", id',
    [threadId],
  );
}
