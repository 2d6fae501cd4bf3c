import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isJobActive } from '../../domain/jobs/jobStatus';
import type { Recording } from '../../domain/records/recordTypes';
import type { ActionItemSelection } from '../../hooks/audio/useActionItems';
import { useToday } from '../../hooks/core/useToday';
import { useJob } from '../../hooks/jobs/useJobs';
import { RequireAiSource } from '../ai/SetUpAi';
import { AppText, EmptyState, ListGroup, SectionHeader } from '../common';
import { ActionItemRow } from './ActionItemRow';
import { NoSpeechState } from './NoSpeechState';
import { SummarySkeleton } from './RecordingSkeletons';

interface MeetingSummaryProps {
  recording: Recording;
  selection: ActionItemSelection;
  onSeek(positionSec: number): void;
  onSummarize(): void;
}

const DIVIDER_INSET = 48;

export function MeetingSummary({
  recording,
  selection,
  onSeek,
  onSummarize,
}: MeetingSummaryProps): ReactElement | null {
  const { choices, selectedCount, toggleChoice } = selection;
  const today = useToday();
  const { data: job, isPending } = useJob(recording.jobId);

  if (recording.summary === '' && job && isJobActive(job)) return <SummarySkeleton />;
  if (recording.transcript === '') return <NoSpeechState recording={recording} />;
  if (recording.summary === '') {
    if (isPending || (job && job.status !== 'done')) return null;
    return (
      <RequireAiSource message="The transcript is ready. Set up AI to get a summary and action items.">
        <EmptyState
          icon="creation-outline"
          tone="violet"
          title="No summary yet"
          message="Sheaf can summarize the transcript and list its action items."
          action={{ label: 'Summarize', onPress: onSummarize }}
        />
      </RequireAiSource>
    );
  }

  const hasUnaddedItems = choices.some(choice => !choice.isAdded);
  return (
    <>
      <AppText selectable style={styles.summary}>
        {recording.summary}
      </AppText>
      <View>
        <SectionHeader title="Action items" detail={hasUnaddedItems ? `${selectedCount} selected` : undefined} />
        {choices.length === 0 ? (
          <AppText variant="secondary" color="textSecondary">
            No tasks came up in this meeting.
          </AppText>
        ) : (
          <ListGroup dividerInset={DIVIDER_INSET}>
            {choices.map(choice => (
              <ActionItemRow
                key={choice.blockId}
                choice={choice}
                today={today}
                onToggle={() => toggleChoice(choice.blockId)}
                onSeek={onSeek}
              />
            ))}
          </ListGroup>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { lineHeight: 25 },
});
