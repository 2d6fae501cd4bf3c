import { openScreen } from '../navigator';
import type { Command } from './commandTypes';

/** The capture screen registers this command while it has text. */
export const saveCaptureCommand: Omit<Command, 'run'> = {
  id: 'capture.save',
  title: 'Save a capture',
  icon: 'inbox-arrow-down-outline',
  group: 'General',
  shortcut: { key: 'Enter', modifiers: 'command' },
};

export const surfacesCommands: Command[] = [
  {
    id: 'capture.open',
    title: 'Quick capture',
    icon: 'inbox-arrow-down-outline',
    tone: 'neutral',
    group: 'General',
    keywords: 'inbox note thought link',
    shortcut: { key: 'c', modifiers: 'commandShift' },
    run: () => openScreen('Capture'),
  },
  {
    id: 'shortcuts.open',
    title: 'Keyboard shortcuts',
    icon: 'keyboard-outline',
    tone: 'neutral',
    group: 'General',
    keywords: 'keys help',
    shortcut: { key: '/', modifiers: 'command' },
    run: () => openScreen('KeyboardShortcuts'),
  },
  {
    id: 'focusTimer.open',
    title: 'Focus timer',
    icon: 'timer-outline',
    group: 'Go to',
    keywords: 'pomodoro break',
    run: () => openScreen('FocusTimer'),
  },
  {
    id: 'calendarSync.open',
    title: 'Calendar sync',
    icon: 'calendar-sync-outline',
    group: 'Go to',
    keywords: 'schedule events',
    run: () => openScreen('CalendarSync'),
  },
];
