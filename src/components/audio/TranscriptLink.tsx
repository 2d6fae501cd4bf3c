import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useReplicaQuery } from '../../hooks/core/useReplicaQuery';
import { openScreen } from '../../navigation/navigator';
import { findMeetingId } from '../../storage/audio/recordingRepository';
import { ListRow } from '../common';

/** Leads from a meeting's audio block to its transcript. Renders nothing for any other audio. */
export function TranscriptLink({ mediaId }: { mediaId: string }): ReactElement | null {
  const styles = useStyles();
  const { data: recordingId } = useReplicaQuery({
    queryKey: ['meetingId', mediaId],
    read: ({ database }) => findMeetingId(database, mediaId),
    dependsOn: ['recording'],
  });
  if (!recordingId) return null;

  return (
    <View style={styles.frame}>
      <ListRow
        icon="account-voice"
        tone="rose"
        title="Transcript and action items"
        onPress={() => openScreen('Recording', { recordingId })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { borderTopWidth: 1, borderColor: colors.border },
}));
