import type { ReactElement } from 'react';
import { MeetingView } from '../../components/audio/MeetingView';
import { RecorderView } from '../../components/audio/RecorderView';
import { RecordingSkeleton } from '../../components/audio/RecordingSkeletons';
import { VoiceNoteFrame } from '../../components/audio/VoiceNoteFrame';
import { VoiceNoteReview } from '../../components/audio/VoiceNoteReview';
import { EmptyState, ListGroup, ListRow, QueryBoundary, Screen } from '../../components/common';
import { PageIconTile } from '../../components/pages/PageIconTile';
import { getPageTitle } from '../../domain/pages/pageText';
import { useRecording } from '../../hooks/audio/useRecordings';
import { useRecordingSession } from '../../hooks/audio/useRecordingSession';
import { goBack, openPage } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';

function MissingRecordingState(): ReactElement {
  return (
    <EmptyState
      icon="microphone-off"
      tone="neutral"
      title="There’s no recording here"
      message="It was deleted, or it stopped before any audio was recorded."
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
}

function SavedRecording({ recordingId }: { recordingId: string }): ReactElement {
  const recordingQuery = useRecording(recordingId);
  if (!recordingQuery.data) {
    return (
      <Screen titleStyle="inline" title="Recording">
        <QueryBoundary query={recordingQuery} loadingState={<RecordingSkeleton />}>
          {() => <MissingRecordingState />}
        </QueryBoundary>
      </Screen>
    );
  }

  const { recording, page } = recordingQuery.data;
  if (!page) return <VoiceNoteReview recording={recording} />;
  if (recording.kind === 'meeting') return <MeetingView recording={recording} page={page} />;
  return (
    <VoiceNoteFrame recording={recording}>
      <ListGroup label="Saved to" footnote="The transcript and your notes are on that page.">
        <ListRow leading={<PageIconTile page={page} />} title={getPageTitle(page)} onPress={() => openPage(page.id)} />
      </ListGroup>
    </VoiceNoteFrame>
  );
}

/** Shows the recorder while the recording is in progress, and its result afterwards. */
export function RecordingScreen({ route }: RouteProps<'Recording'>): ReactElement {
  const { recordingId } = route.params;
  const { draft } = useRecordingSession();
  return draft?.id === recordingId ? <RecorderView draft={draft} /> : <SavedRecording recordingId={recordingId} />;
}
