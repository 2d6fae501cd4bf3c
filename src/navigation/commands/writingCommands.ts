import { openScreen } from '../navigator';
import type { Command } from './commandTypes';

export const writingCommands: Command[] = [
  {
    id: 'writingProject.create',
    title: 'New writing project',
    icon: 'feather',
    tone: 'violet',
    group: 'General',
    keywords: 'book essay report brief outline chapters draft',
    run: () => openScreen('WritingBrief'),
  },
  {
    id: 'research.open',
    title: 'Research Assistant',
    icon: 'web',
    tone: 'blue',
    group: 'Go to',
    keywords: 'web sources report question',
    run: () => openScreen('Research'),
  },
];
