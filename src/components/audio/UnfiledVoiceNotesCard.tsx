import type { ReactElement } from 'react';
import { formatCount } from '../../domain/text/formatCount';
import { useUnfiledRecordingIds } from '../../hooks/audio/useRecordings';
import { openScreen } from '../../navigation/navigator';
import { Card, IconTile, ListRow } from '../common';

/** Reminds the user of voice notes that search cannot find yet. Renders nothing without any. */
export function UnfiledVoiceNotesCard(): ReactElement | null {
  const { data: recordingIds = [] } = useUnfiledRecordingIds();
  const [recordingId] = recordingIds;
  if (!recordingId) return null;

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile icon="microphone-outline" tone="rose" size={36} />}
        title={`${formatCount(recordingIds.length, 'voice note')} to review`}
        subtitle="Save to your Inbox or a page"
        onPress={() => (recordingIds.length === 1 ? openScreen('Recording', { recordingId }) : openScreen('VoiceNote'))}
      />
    </Card>
  );
}
