import { useState, type ReactElement } from 'react';
import { AppText, EmptyState, IconButton, Screen, SegmentedControl } from '../../components/common';
import { BadgeRow } from '../../components/trackers/BadgeRow';
import { AnalysisCard } from '../../components/trackers/documents/AnalysisCard';
import { ReadingList } from '../../components/trackers/documents/ReadingList';
import { SpeakerTurnView } from '../../components/trackers/documents/SpeakerTurnView';
import { MarketErrorState } from '../../components/trackers/MarketBoundary';
import { SampleDataBadge } from '../../components/trackers/SampleDataBadge';
import { TextSkeleton } from '../../components/trackers/TextSkeleton';
import type { Transcript } from '../../domain/trackers/marketTypes';
import { useTranscript } from '../../hooks/trackers/useTrackerQueries';
import { openPage } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { startEarningsAnalysis } from '../../services/trackers/startAnalysis';

const partOptions: { value: keyof Transcript; label: string }[] = [
  { value: 'presentation', label: 'Presentation' },
  { value: 'questionsAndAnswers', label: 'Q&A' },
];

export function EarningsCallScreen({ route: { params: call } }: RouteProps<'EarningsCall'>): ReactElement {
  const { security, documentId, title, isPasted } = call;
  const { data: transcript, error, refetch } = useTranscript(call);
  const [part, setPart] = useState<keyof Transcript>('presentation');
  const emptyMessage = isPasted
    ? 'To mark where the questions start, edit the transcript and add a line that says “Q&A”.'
    : 'The transcript doesn’t have this part of the call.';

  return (
    <Screen
      titleStyle="inline"
      title={`${security.symbol} earnings call`}
      isScrollable={false}
      actions={
        isPasted && <IconButton icon="pencil-outline" label="Edit transcript" onPress={() => openPage(documentId)} />
      }
    >
      {!transcript && (error ? <MarketErrorState error={error} onRetry={() => void refetch()} /> : <TextSkeleton />)}
      {transcript && (
        <ReadingList items={transcript[part]} renderItem={turn => <SpeakerTurnView turn={turn} />}>
          <BadgeRow>
            <AppText role="heading" variant="sheetTitle">
              {title}
            </AppText>
            {!isPasted && <SampleDataBadge />}
          </BadgeRow>
          <AnalysisCard
            security={security}
            documentId={documentId}
            label="Analyze call"
            description="AI reads the presentation, then the Q&A, then weighs guidance and tone."
            startAnalysis={workspace => startEarningsAnalysis(workspace, call)}
          />
          <SegmentedControl<keyof Transcript> options={partOptions} value={part} onChange={setPart} />
          {transcript[part].length === 0 && (
            <EmptyState
              icon="comment-question-outline"
              tone="neutral"
              title={part === 'presentation' ? 'No presentation found' : 'No Q&A found'}
              message={emptyMessage}
            />
          )}
        </ReadingList>
      )}
    </Screen>
  );
}
