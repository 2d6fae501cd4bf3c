import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { RecordingKind } from '../../domain/audio/recordingDraft';
import { useRecordings } from '../../hooks/audio/useRecordings';
import { useRecordingSession } from '../../hooks/audio/useRecordingSession';
import { CardList, GroupLabel, QueryBoundary } from '../common';
import { ActiveRecordingCard } from './ActiveRecordingCard';
import { RecordCard } from './RecordCard';
import { RecordingRow } from './RecordingRow';

interface RecordingListProps {
  kind: RecordingKind;
  emptyState: ReactElement;
  banner?: ReactNode;
}

/** The record button, or the recording in progress, above the past recordings of `kind`. */
export function RecordingList({ kind, emptyState, banner }: RecordingListProps): ReactElement {
  const { draft } = useRecordingSession();
  const recordingsQuery = useRecordings(kind);
  const recordings = recordingsQuery.data ?? [];

  return (
    <CardList
      items={recordings}
      getKey={recording => recording.id}
      renderRow={recording => <RecordingRow recording={recording} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {banner}
          {draft ? <ActiveRecordingCard /> : <RecordCard kind={kind} />}
          {(recordingsQuery.isPending || recordings.length > 0) && <GroupLabel>Past recordings</GroupLabel>}
        </View>
      }
      ListEmptyComponent={<QueryBoundary query={recordingsQuery}>{() => emptyState}</QueryBoundary>}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
});
