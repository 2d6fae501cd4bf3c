import type { ReactElement } from 'react';
import { useRecordingSession } from '../../hooks/audio/useRecordingSession';
import { openScreen } from '../../navigation/navigator';
import { describeStop } from '../../services/audio/recordingStatus';
import { Banner } from '../common';

/** Says why the last recording ended by itself. With `openRecordingId`, it does so only for that recording. */
export function StopNoticeBanner({ openRecordingId }: { openRecordingId?: string }): ReactElement | null {
  const { session, notice } = useRecordingSession();
  if (!notice || (openRecordingId && notice.recordingId !== openRecordingId)) return null;
  const recordingId = openRecordingId ? null : notice.recordingId;

  function acknowledgeNotice(): void {
    session.dismissNotice();
    if (recordingId) openScreen('Recording', { recordingId });
  }

  return (
    <Banner
      icon="microphone-outline"
      message={describeStop(notice)}
      action={{ label: recordingId ? 'Open' : 'OK', onPress: acknowledgeNotice }}
    />
  );
}
