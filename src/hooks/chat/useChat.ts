import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { ChatSettings } from '../../domain/chat/chatMessages';
import type { ChatMessage, ChatThread } from '../../domain/records/recordTypes';
import { addQuestion, updateChatSettings } from '../../services/chat/chatCommands';
import { getChatResponder, type AnswerActivity } from '../../services/chat/ChatResponder';
import { listChatMessages, listChatThreads } from '../../storage/chat/chatRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import { useObservable } from '../core/useObservable';
import { useReplicaQuery } from '../core/useReplicaQuery';
import { useRunOperation } from '../core/useRunOperation';

interface Chat {
  messagesQuery: UseQueryResult<ChatMessage[]>;
  settings: ChatSettings;
  activity: AnswerActivity | undefined;
  changeSettings(changes: Partial<ChatSettings>): void;
  /** Resolves once the question is saved. The answer follows in `activity`. */
  askQuestion(text: string): Promise<void>;
  answerAgain(): void;
}

const MAX_LISTED_THREADS = 50;

/** A thread is stored with its first question. Until then, its settings live in this hook. */
export function useChat(threadId: string, initialScopePageId: string | null): Chat {
  const workspace = useWorkspace();
  const runOperation = useRunOperation();
  const responder = getChatResponder(workspace);
  const [draftSettings, setDraftSettings] = useState<ChatSettings>({
    roleId: null,
    scopePageId: initialScopePageId,
    scopeTag: null,
  });
  const { data: thread } = useReplicaQuery({
    queryKey: ['chatThread', threadId],
    read: ({ database }) => findRecord(database, 'chatThread', threadId),
    dependsOn: ({ record }) => record.id === threadId,
  });
  const messagesQuery = useReplicaQuery({
    queryKey: ['chatMessages', threadId],
    read: ({ database }) => listChatMessages(database, threadId),
    dependsOn: change => change.entity === 'chatMessage' && change.record.threadId === threadId,
  });

  function answerAgain(): void {
    runOperation(() => responder.answerLastQuestion(threadId));
  }

  return {
    messagesQuery,
    settings: thread ?? draftSettings,
    activity: useObservable(responder.activities, activities => activities[threadId]),
    answerAgain,
    askQuestion: text => addQuestion(workspace, threadId, draftSettings, text).then(answerAgain),
    changeSettings(changes) {
      setDraftSettings({ ...draftSettings, ...changes });
      if (thread) runOperation(() => updateChatSettings(workspace, threadId, changes));
    },
  };
}

export function useChatThreads(searchText: string): UseQueryResult<ChatThread[]> {
  return useReplicaQuery({
    queryKey: ['chatThreads', searchText],
    read: ({ database }) => listChatThreads(database, searchText, MAX_LISTED_THREADS),
    dependsOn: ['chatThread', 'chatMessage'],
    keepsPreviousData: true,
  });
}
