import type { ReactElement } from 'react';
import { RecordingList } from '../../components/audio/RecordingList';
import { EmptyState, Screen } from '../../components/common';

export function VoiceNoteScreen(): ReactElement {
  return (
    <Screen title="Voice notes" isScrollable={false}>
      <RecordingList
        kind="voiceNote"
        emptyState={
          <EmptyState
            title="No voice notes yet"
            message="Say what’s on your mind, then save the text to your Inbox or a page."
          />
        }
      />
    </Screen>
  );
}
