import type { ReactElement } from 'react';
import { SetUpAiBanner } from '../../components/ai/SetUpAi';
import { RecordingList } from '../../components/audio/RecordingList';
import { EmptyState, Screen } from '../../components/common';

export function MeetingsScreen(): ReactElement {
  return (
    <Screen title="Meetings" isScrollable={false}>
      <RecordingList
        kind="meeting"
        banner={<SetUpAiBanner message="Summaries and action items need AI." />}
        emptyState={
          <EmptyState
            title="No meetings yet"
            message="Get a transcript, a summary and action items. Ask everyone before you record."
          />
        }
      />
    </Screen>
  );
}
