import type { ReactElement } from 'react';
import type { Job } from '../../domain/records/recordTypes';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { NO_TRANSCRIBER_MESSAGE, SPEECH_DENIED_MESSAGE } from '../../services/audio/transcribeClips';
import { openAiSettings } from '../ai/SetUpAi';
import { Button } from '../common';
import { JobProgressCard } from '../jobs/JobProgressCard';

/** A job's progress card that also links to the setting behind a missing or denied speech recogniser. */
export function TranscriptionJobCard({ job, detail }: { job: Job; detail?: string }): ReactElement {
  const runOperation = useRunOperation();
  const openSettings = (): void => runOperation(({ platform }) => platform.permissions.openSettings());

  return (
    <JobProgressCard job={job} detail={detail}>
      {job.error === SPEECH_DENIED_MESSAGE && <Button isCompact label="Open settings" onPress={openSettings} />}
      {job.error === NO_TRANSCRIBER_MESSAGE && <Button isCompact label="AI settings" onPress={openAiSettings} />}
    </JobProgressCard>
  );
}
