import type { JobType } from '../domain/jobs/jobStatus';
import type { IconName } from './icons';
import type { Tone } from './theme';

export const jobTypes: Record<JobType, { label: string; icon: IconName; tone: Tone }> = {
  writing: { label: 'Writing', icon: 'feather', tone: 'violet' },
  research: { label: 'Research', icon: 'web', tone: 'blue' },
  filing: { label: 'Filing analysis', icon: 'file-chart-outline', tone: 'blue' },
  earnings: { label: 'Earnings analysis', icon: 'phone-in-talk-outline', tone: 'teal' },
  summary: { label: 'Summary', icon: 'creation-outline', tone: 'violet' },
  synthesis: { label: 'Synthesis', icon: 'set-merge', tone: 'teal' },
  podcast: { label: 'Podcast summary', icon: 'podcast', tone: 'amber' },
  transcription: { label: 'Transcription', icon: 'microphone-outline', tone: 'rose' },
  translation: { label: 'Translation', icon: 'translate', tone: 'violet' },
};
