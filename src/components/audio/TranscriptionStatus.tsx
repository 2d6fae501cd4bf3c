import type { ReactElement } from 'react';
import { isTranscribed } from '../../domain/audio/transcriptLines';
import type { Recording } from '../../domain/records/recordTypes';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useJob } from '../../hooks/jobs/useJobs';
import { startTranscription } from '../../services/audio/startTranscription';
import { Banner, EmptyState } from '../common';
import { TranscriptionJobCard } from './TranscriptionJobCard';

/** Shows the recording's unfinished job, or offers to start one. Renders nothing once there is a transcript. */
export function TranscriptionStatus({
  recording,
  title,
}: {
  recording: Recording;
  title: string;
}): ReactElement | null {
  const runOperation = useRunOperation();
  const { data: job, isPending } = useJob(recording.jobId);

  if (!recording.mediaId) return <Banner icon="microphone-off" message="No audio was saved, only your typed notes." />;
  if (job && job.status !== 'done') return <TranscriptionJobCard job={job} detail="The audio is saved." />;
  if (isPending || job || isTranscribed(recording)) return null;

  const transcribe = (): void => runOperation(workspace => startTranscription(workspace, recording.id, title));
  return (
    <EmptyState
      icon="text-recognition"
      title="No transcript yet"
      message="The audio is saved, and Sheaf can turn it into text."
      action={{ label: 'Transcribe', onPress: transcribe }}
    />
  );
}
