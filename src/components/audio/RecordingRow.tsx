import type { ReactElement } from 'react';
import { recordingKinds } from '../../domain/audio/recordingDraft';
import { formatDuration } from '../../domain/audio/timeRanges';
import { formatRelativeTime } from '../../domain/dates/formatDates';
import { isJobActive } from '../../domain/jobs/jobStatus';
import { getPageTitle } from '../../domain/pages/pageText';
import { collapseWhitespace } from '../../domain/text/collapseWhitespace';
import { formatCount } from '../../domain/text/formatCount';
import { openScreen } from '../../navigation/navigator';
import type { RecordingSummary } from '../../storage/audio/recordingRepository';
import { Badge, ListRow } from '../common';

function getRowTitle({ kind, pageTitle, excerpt }: RecordingSummary): string {
  if (pageTitle === null) return collapseWhitespace(excerpt) || recordingKinds[kind].label;
  const title = getPageTitle({ title: pageTitle });
  return kind === 'meeting' ? title : `Saved to ${title}`;
}

function StatusBadge({ jobStatus, pageId }: RecordingSummary): ReactElement | null {
  if (jobStatus === 'failed') return <Badge tone="rose" label="Failed" />;
  if (jobStatus && isJobActive({ status: jobStatus })) return <Badge label="Working" />;
  return pageId ? null : <Badge tone="amber" label="Review" />;
}

export function RecordingRow({ recording }: { recording: RecordingSummary }): ReactElement {
  const { id, kind, recordedAt, durationSec, actionItemCount } = recording;
  const details = [formatRelativeTime(recordedAt), formatDuration(durationSec)];
  if (actionItemCount > 0) details.push(formatCount(actionItemCount, 'action item'));

  return (
    <ListRow
      icon={recordingKinds[kind].icon}
      tone="rose"
      title={getRowTitle(recording)}
      subtitle={details.join(' · ')}
      trailing={<StatusBadge {...recording} />}
      onPress={() => openScreen('Recording', { recordingId: id })}
    />
  );
}
