import { useState, type ReactElement } from 'react';
import { RequireAiSource, SetUpAiBanner } from '../../components/ai/SetUpAi';
import { ChatComposer } from '../../components/chat/ChatComposer';
import { ChatHistorySheet } from '../../components/chat/ChatHistorySheet';
import { ChatMessageList } from '../../components/chat/ChatMessageList';
import { ChatSettingsChips } from '../../components/chat/ChatSettingsChips';
import { ChatSkeleton } from '../../components/chat/ChatSkeleton';
import { ChatWelcome } from '../../components/chat/ChatWelcome';
import { Chip, ChipRow, IconButton, QueryBoundary, Screen } from '../../components/common';
import { MakeFlashcardsChip } from '../../components/flashcards/MakeFlashcardsChip';
import { createId } from '../../domain/records/recordIds';
import { useAiSource } from '../../hooks/ai/useAiSource';
import { useChat } from '../../hooks/chat/useChat';
import { useChatLabels } from '../../hooks/chat/useChatLabels';
import { useRunExclusiveOperation } from '../../hooks/core/useRunExclusiveOperation';
import type { RouteProps } from '../../navigation/routeTypes';

interface OpenThread {
  threadId: string;
  question?: string;
  pageId?: string;
}

function ThreadScreen(props: OpenThread & { onOpenThread(threadId: string): void }): ReactElement {
  const { threadId, question, pageId = null, onOpenThread } = props;
  const { messagesQuery, settings, activity, changeSettings, askQuestion, answerAgain } = useChat(threadId, pageId);
  const { roleLabel, scopeLabel } = useChatLabels(settings);
  const { isConfigured } = useAiSource();
  const runExclusiveOperation = useRunExclusiveOperation();
  const [isShowingHistory, setIsShowingHistory] = useState(false);
  const lastMessage = messagesQuery.data?.at(-1);
  const hasMessages = lastMessage !== undefined;
  const canFollowUp = !activity && hasMessages && lastMessage.citations.length > 0;

  function askSuggestion(text: string): void {
    runExclusiveOperation(() => askQuestion(text));
  }

  function renderFollowUp(text: string): ReactElement {
    return <Chip label={text} onPress={() => askSuggestion(text)} />;
  }

  const composer = (
    <>
      <ChipRow>
        {canFollowUp && (
          <>
            {renderFollowUp('What is missing?')}
            <MakeFlashcardsChip
              key={lastMessage.id}
              question={messagesQuery.data?.at(-2)?.text ?? ''}
              answer={lastMessage}
            />
            {renderFollowUp('Explain it simply')}
          </>
        )}
        <ChatSettingsChips settings={settings} onChange={changeSettings} />
      </ChipRow>
      <ChatComposer
        initialText={question}
        onSend={askQuestion}
        onStop={activity?.status === 'answering' ? activity.stop : undefined}
      />
    </>
  );

  return (
    <Screen
      title="Knowledge Chat"
      subtitle={roleLabel ? `${roleLabel} · ${scopeLabel}` : scopeLabel}
      titleStyle="inline"
      isScrollable={false}
      actions={
        <>
          <IconButton icon="history" label="Past chats" onPress={() => setIsShowingHistory(true)} />
          <IconButton icon="square-edit-outline" label="New chat" onPress={() => onOpenThread(createId())} />
        </>
      }
      footer={isConfigured ? composer : hasMessages && <SetUpAiBanner message="Asking more needs AI." />}
    >
      <QueryBoundary
        query={messagesQuery}
        loadingState={<ChatSkeleton />}
        emptyState={
          <RequireAiSource message="Ask a question and get an answer from your own notes, with its sources.">
            <ChatWelcome isScoped={settings.scopePageId !== null || settings.scopeTag !== null} onAsk={askSuggestion} />
          </RequireAiSource>
        }
      >
        {messages => <ChatMessageList messages={messages} activity={activity} onAnswerAgain={answerAgain} />}
      </QueryBoundary>
      {isShowingHistory && (
        <ChatHistorySheet
          currentThreadId={threadId}
          onSelect={onOpenThread}
          onClose={() => setIsShowingHistory(false)}
        />
      )}
    </Screen>
  );
}

export function ChatScreen({ route }: RouteProps<'Chat'>): ReactElement {
  const [thread, setThread] = useState<OpenThread>(() => ({ ...route.params, threadId: createId() }));
  return <ThreadScreen key={thread.threadId} {...thread} onOpenThread={threadId => setThread({ threadId })} />;
}
