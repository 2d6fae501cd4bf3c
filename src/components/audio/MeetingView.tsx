import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { describeRecording } from '../../domain/audio/describeRecording';
import { getPageTitle } from '../../domain/pages/pageText';
import type { Page, Recording } from '../../domain/records/recordTypes';
import { useActionItems } from '../../hooks/audio/useActionItems';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useAudioPlayer } from '../../hooks/media/useAudioPlayer';
import { openPage } from '../../navigation/navigator';
import { startTranscription } from '../../services/audio/startTranscription';
import { Button, Screen, SegmentedControl } from '../common';
import { MeetingActions } from './MeetingActions';
import { MeetingSummary } from './MeetingSummary';
import { RecordingPlayer } from './RecordingPlayer';
import { StopNoticeBanner } from './StopNoticeBanner';
import { TranscriptionStatus } from './TranscriptionStatus';
import { TranscriptList } from './TranscriptList';

const tabs = [
  { value: 'summary', label: 'Summary' },
  { value: 'transcript', label: 'Transcript' },
] as const;

type TabName = (typeof tabs)[number]['value'];

export function MeetingView({ recording, page }: { recording: Recording; page: Page }): ReactElement {
  const runOperation = useRunOperation();
  const player = useAudioPlayer(recording.segments);
  const selection = useActionItems(recording);
  const [tab, setTab] = useState<TabName>('summary');
  const title = getPageTitle(page);

  function playFrom(positionSec: number): void {
    player.seekTo(positionSec);
    player.play();
  }

  function summarizeMeeting(): void {
    setTab('summary');
    runOperation(workspace => startTranscription(workspace, recording.id, title));
  }

  const footer =
    tab === 'summary' && selection.choices.some(choice => !choice.isAdded) ? (
      <Button label="Add as todos" disabled={selection.selectedCount === 0} onPress={selection.addSelectedAsTodos} />
    ) : (
      <Button variant="secondary" label="Open page" onPress={() => openPage(page.id)} />
    );

  return (
    <Screen
      titleStyle="inline"
      title={title}
      subtitle={describeRecording(recording)}
      actions={<MeetingActions recording={recording} page={page} onSummarize={summarizeMeeting} />}
      isScrollable={false}
      footer={footer}
    >
      {recording.mediaId !== null && <RecordingPlayer player={player} mediaId={recording.mediaId} />}
      <SegmentedControl<TabName> options={tabs} value={tab} onChange={setTab} />
      {tab === 'transcript' && recording.transcript !== '' ? (
        <TranscriptList recording={recording} positionSec={player.playback && player.positionSec} onSeek={playFrom} />
      ) : (
        <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
          <StopNoticeBanner openRecordingId={recording.id} />
          <TranscriptionStatus recording={recording} title={title} />
          <MeetingSummary
            recording={recording}
            selection={selection}
            onSeek={playFrom}
            onSummarize={summarizeMeeting}
          />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
});
