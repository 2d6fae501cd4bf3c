import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { readSummaryContent } from '../../domain/ai/summaryContent';
import type { Block } from '../../domain/records/recordTypes';
import { useAiSource } from '../../hooks/ai/useAiSource';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useSummaryStatus } from '../../hooks/summary/useSummaryStatus';
import { resolveSummarySuggestion, startSummaryJob } from '../../services/summary/summaryCommands';
import { openAiSettings } from '../ai/SetUpAi';
import { AppText, Badge, Button, ButtonRow, Card, Icon, IconButton } from '../common';
import { JobProgressCard } from '../jobs/JobProgressCard';
import { MarkdownView } from '../markdown/MarkdownView';

function SuggestionCard({ block, text }: { block: Block; text: string }): ReactElement {
  const runOperation = useRunOperation();
  function resolveSuggestion(isAccepted: boolean): void {
    runOperation(workspace => resolveSummarySuggestion(workspace, block, isAccepted));
  }
  return (
    <Card>
      <AppText variant="label" color="textSecondary">
        Replace your text with this summary?
      </AppText>
      <MarkdownView markdown={text} />
      <ButtonRow>
        <Button isCompact variant="secondary" label="Keep mine" onPress={() => resolveSuggestion(false)} />
        <Button isCompact label="Accept" onPress={() => resolveSuggestion(true)} />
      </ButtonRow>
    </Card>
  );
}

export function AiSummaryBlockView({ block, isReadOnly }: { block: Block; isReadOnly: boolean }): ReactElement {
  const styles = useStyles();
  const runOperation = useRunOperation();
  const { isLoaded, isConfigured } = useAiSource();
  const { isOutOfDate, unfinishedJob } = useSummaryStatus(block);
  const { text, suggestion } = readSummaryContent(block.content);
  const canStart = isLoaded && !isReadOnly && !unfinishedJob;

  function startSummary(): void {
    if (isConfigured) runOperation(workspace => startSummaryJob(workspace, block.pageId, block.id));
    else openAiSettings();
  }

  return (
    <View style={styles.block}>
      <View style={styles.header}>
        <Icon name="creation-outline" size={18} color="violet" />
        <AppText variant="label" color="violet" style={styles.title}>
          AI summary
        </AppText>
        {isOutOfDate && <Badge tone="amber" icon="clock-outline" label="Out of date" />}
        {canStart && text !== '' && (
          <IconButton icon="refresh" label="Refresh summary" size={20} color="violet" onPress={startSummary} />
        )}
      </View>
      <View style={styles.body}>
        {text !== '' && <MarkdownView markdown={text} />}
        {canStart && text === '' && (
          <Button isCompact label={isConfigured ? 'Summarize this page' : 'Set up AI'} onPress={startSummary} />
        )}
        {!isReadOnly && suggestion && <SuggestionCard block={block} text={suggestion.text} />}
        {!isReadOnly && unfinishedJob && <JobProgressCard job={unfinishedJob} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: { borderRadius: radius.field, backgroundColor: colors.violetTint },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, marginLeft: 6 },
  body: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
