import { formatCount } from '../text/formatCount';

interface UnsentWork {
  queuedCount: number;
  hasUnsavedRecording: boolean;
  hasUnsavedScan: boolean;
}

/** Returns a sentence for each kind of work that exists only on this device, or an empty string when there is none. */
export function describeUnsentWork({ queuedCount, hasUnsavedRecording, hasUnsavedScan }: UnsentWork): string {
  const sentences = [
    queuedCount > 0 && `${formatCount(queuedCount, 'change has', 'changes have')} not reached the server yet.`,
    hasUnsavedRecording && 'Your recording isn’t saved yet.',
    hasUnsavedScan && 'Your scan isn’t saved yet.',
  ];
  return sentences.filter(Boolean).join(' ');
}
