import type { ReactElement } from 'react';
import { recordingKinds } from '../../domain/audio/recordingDraft';
import { useRecordingClock, useRecordingSession } from '../../hooks/audio/useRecordingSession';
import { openScreen } from '../../navigation/navigator';
import { statusLabels } from '../../services/audio/recordingStatus';
import { AppText, Card, IconButton, IconTile, ListRow } from '../common';

/** Renders nothing unless a recording is in progress. */
export function ActiveRecordingCard(): ReactElement | null {
  const { draft, status, togglePause } = useRecordingSession();
  const clockText = useRecordingClock();
  if (!draft) return null;
  const { label, icon } = recordingKinds[draft.kind];
  const isRecording = status === 'recording';
  const isStopped = status === 'saving' || status === 'unsaved';

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile icon={icon} tone={isRecording ? 'rose' : 'amber'} size={36} />}
        title={statusLabels[status]}
        subtitle={draft.title.trim() || label}
        lineCount={1}
        trailing={
          !isStopped && (
            <AppText variant="section" isNumeric>
              {clockText}
            </AppText>
          )
        }
        onPress={() => openScreen('Recording', { recordingId: draft.id })}
        control={
          !isStopped && (
            <IconButton
              icon={isRecording ? 'pause' : 'microphone-outline'}
              label={isRecording ? 'Pause recording' : 'Resume recording'}
              color="primary"
              onPress={togglePause}
            />
          )
        }
      />
    </Card>
  );
}
