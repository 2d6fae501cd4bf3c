import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { removeCitations } from '../../domain/ai/citations';
import { decodeAnswer } from '../../domain/chat/chatMessages';
import type { ChatMessage } from '../../domain/records/recordTypes';
import { showOpenToast } from '../../hooks/core/toasts';
import { useCopyText } from '../../hooks/core/useCopyText';
import { useRunExclusiveOperation } from '../../hooks/core/useRunExclusiveOperation';
import { openPage } from '../../navigation/navigator';
import { saveAnswerAsPage } from '../../services/chat/chatCommands';
import { AppText, IconButton } from '../common';
import { AnswerView } from './AnswerView';

interface SavedAnswerProps {
  message: ChatMessage;
  question: string;
  /** Given only for the last answer. */
  onAnswerAgain?(): void;
}

export function QuestionBubble({ text }: { text: string }): ReactElement {
  return (
    <View style={useStyles().bubble}>
      <AppText selectable color="onPrimary">
        {text}
      </AppText>
    </View>
  );
}

export const SavedAnswer = memo(function SavedAnswer({
  message,
  question,
  onAnswerAgain,
}: SavedAnswerProps): ReactElement {
  const styles = useStyles();
  const copyText = useCopyText();
  const runExclusiveOperation = useRunExclusiveOperation();
  const answer = decodeAnswer(message);
  const buttonProps = { size: 20, color: 'textSecondary' } as const;

  function copyAnswer(): void {
    copyText(removeCitations(answer.text), 'Answer copied');
  }

  function saveAsPage(): void {
    runExclusiveOperation(async workspace => {
      const pageId = await saveAnswerAsPage(workspace, question, answer);
      showOpenToast('Saved as a page', () => openPage(pageId));
    });
  }

  return (
    <View>
      <AnswerView answer={answer} isStreaming={false} />
      <View style={styles.actions}>
        {answer.text !== '' && (
          <>
            <IconButton {...buttonProps} icon="content-copy" label="Copy answer" onPress={copyAnswer} />
            <IconButton {...buttonProps} icon="file-document-plus-outline" label="Save as page" onPress={saveAsPage} />
          </>
        )}
        {onAnswerAgain && <IconButton {...buttonProps} icon="refresh" label="Answer again" onPress={onAnswerAgain} />}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  actions: { flexDirection: 'row', marginLeft: -spacing.sm, marginTop: spacing.xs },
}));
