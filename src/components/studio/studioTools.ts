import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import type { ParameterlessRouteName } from '../../navigation/routeTypes';

export interface StudioTool {
  label: string;
  icon: IconName;
  tone: Tone;
  route: ParameterlessRouteName;
  /** True for a tool that does nothing without an AI source. */
  needsAi?: boolean;
}

export const studioToolGroups: { label: string; tools: StudioTool[] }[] = [
  {
    label: 'Capture',
    tools: [
      { label: 'Voice note', icon: 'microphone-outline', tone: 'rose', route: 'VoiceNote' },
      { label: 'Meeting', icon: 'account-voice', tone: 'rose', route: 'Meetings' },
      { label: 'Scanner', icon: 'line-scan', tone: 'amber', route: 'Scanner' },
      { label: 'Podcast', icon: 'podcast', tone: 'amber', route: 'Podcast', needsAi: true },
    ],
  },
  {
    label: 'Explore',
    tools: [
      { label: 'Research', icon: 'web', tone: 'blue', route: 'Research', needsAi: true },
      { label: 'Graph', icon: 'graph-outline', tone: 'blue', route: 'Graph' },
      { label: 'Synthesis', icon: 'set-merge', tone: 'teal', route: 'Synthesis', needsAi: true },
      { label: 'Flashcards', icon: 'cards-outline', tone: 'teal', route: 'Flashcards' },
      { label: 'PDF reader', icon: 'file-pdf-box', tone: 'amber', route: 'PdfLibrary' },
      { label: 'Summarizer', icon: 'creation-outline', tone: 'violet', route: 'Summarizer', needsAi: true },
    ],
  },
  {
    label: 'Write',
    tools: [
      { label: 'Translator', icon: 'translate', tone: 'violet', route: 'Translator', needsAi: true },
      { label: 'Writing Coach', icon: 'spellcheck', tone: 'violet', route: 'Coach' },
      { label: 'Roles', icon: 'drama-masks', tone: 'primary', route: 'Roles' },
      { label: 'Focus timer', icon: 'timer-outline', tone: 'primary', route: 'FocusTimer' },
    ],
  },
];
