import { findRecordingAudio, type RecordingAudio } from '../../storage/media/findRecordingAudio';
import { useReplicaQuery } from '../core/useReplicaQuery';

export function useMediaRecording(mediaId: string): RecordingAudio | null | undefined {
  return useReplicaQuery({
    queryKey: ['mediaRecording', mediaId],
    read: ({ database }) => findRecordingAudio(database, mediaId),
    dependsOn: ['recording'],
  }).data;
}
