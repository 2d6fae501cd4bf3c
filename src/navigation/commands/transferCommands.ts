import { openScreen } from '../navigator';
import type { Command } from './commandTypes';

export const transferCommands: Command[] = [
  {
    id: 'import.open',
    title: 'Import notes',
    icon: 'tray-arrow-down',
    tone: 'green',
    group: 'General',
    keywords: 'markdown obsidian logseq notion csv anki flashcards restore backup',
    run: () => openScreen('ImportExport'),
  },
  {
    id: 'export.open',
    title: 'Export the notebook',
    icon: 'tray-arrow-up',
    tone: 'green',
    group: 'General',
    keywords: 'markdown obsidian zip download',
    run: () => openScreen('ImportExport', { exportFormat: 'markdown' }),
  },
  {
    id: 'backup.open',
    title: 'Back up everything',
    icon: 'archive-outline',
    tone: 'green',
    group: 'General',
    keywords: 'backup export json copy',
    run: () => openScreen('ImportExport', { exportFormat: 'backup' }),
  },
];
