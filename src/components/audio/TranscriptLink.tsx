import type { ReactElement } from 'react';
import { useReplicaQuery } from '../../hooks/core/useReplicaQuery';
import { openScreen } from '../../navigation/navigator';
import { findMeetingId } from '../../storage/audio/recordingRepository';
import { Button } from '../common';

/** Leads from a meeting's audio block to its transcript. Renders nothing for any other audio. */
export function TranscriptLink({ mediaId }: { mediaId: string }): ReactElement | null {
  const { data: recordingId } = useReplicaQuery({
    queryKey: ['meetingId', mediaId],
    read: ({ database }) => findMeetingId(database, mediaId),
    dependsOn: ['recording'],
  });
  if (!recordingId) return null;

  return (
    <Button
      isCompact
      variant="plain"
      icon="account-voice"
      label="Transcript and action items"
      onPress={() => openScreen('Recording', { recordingId })}
    />
  );
}
