import { openScreen } from '../navigator';
import type { Command } from './commandTypes';

export const audioCommands: Command[] = [
  {
    id: 'voiceNote.open',
    title: 'Voice note',
    icon: 'microphone-outline',
    tone: 'rose',
    group: 'Go to',
    keywords: 'record dictate audio memo transcribe',
    run: () => openScreen('VoiceNote'),
  },
  {
    id: 'meetings.open',
    title: 'Meetings',
    icon: 'account-voice',
    tone: 'rose',
    group: 'Go to',
    keywords: 'record minutes transcript action items',
    run: () => openScreen('Meetings'),
  },
  {
    id: 'podcast.open',
    title: 'Podcast Summarizer',
    icon: 'podcast',
    tone: 'amber',
    group: 'Go to',
    keywords: 'episode feed rss audio chapters',
    run: () => openScreen('Podcast'),
  },
];
