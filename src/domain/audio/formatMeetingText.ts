import dayjs from 'dayjs';
import { formatPlaybackTime } from '../media/playback';
import type { Recording } from '../records/recordTypes';
import { formatTodoText, readActionItems, type ActionItem } from './actionItems';
import { readTranscriptLines } from './transcriptLines';

function formatActionItem(item: ActionItem): string {
  return `- ${formatTodoText(item)}${item.dueDate ? `, due ${dayjs(item.dueDate).format('ddd, MMM D')}` : ''}`;
}

/** Returns the summary and action items as plain text, for sharing. */
export function formatMeetingSummary(recording: Recording): string {
  const items = readActionItems(recording).map(formatActionItem);
  return items.length > 0 ? `${recording.summary}\n\nAction items\n${items.join('\n')}` : recording.summary;
}

export function formatTimedTranscript(recording: Recording): string {
  return readTranscriptLines(recording)
    .map(({ text, startSec }) => `${formatPlaybackTime(startSec)} ${text}`)
    .join('\n');
}
