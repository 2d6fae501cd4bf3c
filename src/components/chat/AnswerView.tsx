import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { ChatAnswer } from '../../domain/chat/chatMessages';
import { useOpenPassage } from '../../hooks/search/useOpenPassage';
import { AppText, Banner } from '../common';
import { MarkdownView } from '../markdown/MarkdownView';
import { RetrievalSummary } from './RetrievalSummary';
import { SourceList } from './SourceList';

/** Nested text has no padding on iOS or Android, so no-break spaces stand in for it. */
const MARKER_PADDING = '\u00a0\u00a0';
/** Keeps the padding beside its number in right-to-left text. */
const LEFT_TO_RIGHT_MARK = '\u200e';

export function AnswerView({ answer, isStreaming }: { answer: ChatAnswer; isStreaming: boolean }): ReactElement {
  const styles = useStyles();
  const openPassage = useOpenPassage();
  const { text, outcome, readSources, citedSources } = answer;

  function renderCitation(label: string): ReactNode {
    const source = citedSources[Number(label) - 1];
    if (!source) return `[${label}]`;
    return (
      <AppText
        role="link"
        aria-label={`Source ${label}, ${source.pageTitle}`}
        variant="label"
        color="primary"
        onPress={() => openPassage(source)}
        style={styles.marker}
      >
        {LEFT_TO_RIGHT_MARK + MARKER_PADDING + label + MARKER_PADDING + LEFT_TO_RIGHT_MARK}
      </AppText>
    );
  }

  return (
    <View style={styles.answer}>
      {readSources.length > 0 && <RetrievalSummary sources={readSources} isReading={isStreaming && text === ''} />}
      {outcome === 'notFound' && (
        <Banner
          tone="neutral"
          icon="text-search"
          message="Your notes don’t hold an answer to this. Try other words, or a wider scope."
        />
      )}
      {text !== '' && (
        <MarkdownView markdown={text} isStreaming={outcome === 'partial'} renderCitation={renderCitation} />
      )}
      {!isStreaming && outcome === 'partial' && (
        <AppText variant="caption" color="textSecondary">
          Stopped before the end
        </AppText>
      )}
      {!isStreaming && citedSources.length > 0 && <SourceList isNumbered sources={citedSources} onOpen={openPassage} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  answer: { gap: spacing.sm },
  marker: { borderRadius: radius.badge, backgroundColor: colors.primaryTint, lineHeight: undefined },
}));
