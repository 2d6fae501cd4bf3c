import { useState, type ReactElement } from 'react';
import { formatRelativeTime } from '../../domain/dates/formatDates';
import { useChatThreads } from '../../hooks/chat/useChat';
import { useRunUndoable } from '../../hooks/core/useRunUndoable';
import { deleteChatThread } from '../../services/chat/chatCommands';
import { EmptyState, IconButton, ListGroup, ListRow, QueryBoundary, SearchField, Sheet, useSheet } from '../common';

interface ChatHistorySheetProps {
  currentThreadId: string;
  onSelect(threadId: string): void;
  onClose(): void;
}

export function ChatHistorySheet({ currentThreadId, onSelect, onClose }: ChatHistorySheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const runUndoable = useRunUndoable();
  const [searchText, setSearchText] = useState('');
  const threadsQuery = useChatThreads(searchText.trim());

  function deleteThread(threadId: string): void {
    runUndoable('Chat deleted', workspace => deleteChatThread(workspace, threadId));
  }

  const emptyText =
    searchText === ''
      ? { title: 'No chats yet', message: 'Each chat is saved here from its first question.' }
      : { title: 'No chats found', message: 'Try another word from a question or an answer.' };

  return (
    <Sheet
      isTall
      sheet={sheet}
      title="Past chats"
      header={<SearchField placeholder="Search chats" value={searchText} onChangeText={setSearchText} />}
    >
      <QueryBoundary query={threadsQuery} emptyState={<EmptyState icon="chat-outline" {...emptyText} />}>
        {threads => (
          <ListGroup>
            {threads.map(({ id, title, createdAt }) => (
              <ListRow
                key={id}
                icon="chat-outline"
                title={title}
                subtitle={formatRelativeTime(createdAt)}
                isHighlighted={id === currentThreadId}
                onPress={() => sheet.close(() => onSelect(id))}
                control={
                  <IconButton
                    icon="trash-can-outline"
                    label={`Delete chat: ${title}`}
                    size={20}
                    color="textSecondary"
                    onPress={() => deleteThread(id)}
                  />
                }
              />
            ))}
          </ListGroup>
        )}
      </QueryBoundary>
    </Sheet>
  );
}
