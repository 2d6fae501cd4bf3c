import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';
import { spacing } from '../../constants/theme';
import type { ChatMessage } from '../../domain/records/recordTypes';
import type { AnswerActivity } from '../../services/chat/ChatResponder';
import { AiErrorBanner } from '../ai/AiErrorBanner';
import { Button } from '../common';
import { AnswerView } from './AnswerView';
import { QuestionBubble, SavedAnswer } from './ChatMessageView';
import { RetrievalSummary } from './RetrievalSummary';

interface ChatMessageListProps {
  messages: readonly ChatMessage[];
  activity: AnswerActivity | undefined;
  onAnswerAgain(): void;
}

/** Within this distance of the end, the list follows a growing answer. */
const FOLLOW_THRESHOLD = 80;

export function ChatMessageList({ messages, activity, onAnswerAgain }: ChatMessageListProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const scrollState = useRef({ isFollowing: true, offset: 0, questionCount: 0 }).current;
  const isAnswering = activity?.status === 'answering';
  const lastMessage = messages.at(-1);

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    if (contentSize.height - contentOffset.y - layoutMeasurement.height < FOLLOW_THRESHOLD)
      scrollState.isFollowing = true;
    else if (contentOffset.y < scrollState.offset) scrollState.isFollowing = false;
    scrollState.offset = contentOffset.y;
  }

  function scrollToLatest(): void {
    const questionCount = messages.filter(({ role }) => role === 'user').length;
    if (scrollState.isFollowing || questionCount > scrollState.questionCount) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
    scrollState.questionCount = questionCount;
  }

  function renderChatTurn(message: ChatMessage, index: number): ReactElement | null {
    if (message.role === 'user') return <QuestionBubble key={message.id} text={message.text} />;
    if (isAnswering && message === lastMessage) return null;
    return (
      <SavedAnswer
        key={message.id}
        message={message}
        question={messages[index - 1]?.text ?? ''}
        onAnswerAgain={message === lastMessage ? onAnswerAgain : undefined}
      />
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={event => trackScroll(event.nativeEvent)}
      onLayout={scrollToLatest}
      onContentSizeChange={scrollToLatest}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {messages.map(renderChatTurn)}
      {isAnswering && activity.partialAnswer && <AnswerView isStreaming answer={activity.partialAnswer} />}
      {isAnswering && !activity.partialAnswer && <RetrievalSummary isReading sources={[]} />}
      {activity?.status === 'failed' && <AiErrorBanner error={activity.error} />}
      {!isAnswering && lastMessage?.role === 'user' && (
        <Button isCompact variant="secondary" icon="refresh" label="Retry" onPress={onAnswerAgain} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
