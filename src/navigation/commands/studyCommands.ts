import { openScreen } from '../navigator';
import type { Command } from './commandTypes';

export const studyCommands: Command[] = [
  {
    id: 'flashcards.open',
    title: 'Flashcards',
    icon: 'cards-outline',
    tone: 'teal',
    group: 'Go to',
    keywords: 'decks cards quiz study anki',
    run: () => openScreen('Flashcards'),
  },
  {
    id: 'flashcards.review',
    title: 'Review due cards',
    icon: 'calendar-clock-outline',
    tone: 'teal',
    group: 'General',
    keywords: 'flashcards study spaced repetition',
    run: () => openScreen('Review', { deckName: null }),
  },
  {
    id: 'flashcard.create',
    title: 'New flashcard',
    icon: 'card-plus-outline',
    tone: 'teal',
    group: 'General',
    keywords: 'add card question',
    run: () => openScreen('CardEditor'),
  },
  {
    id: 'translator.open',
    title: 'Translator',
    icon: 'translate',
    tone: 'violet',
    group: 'Go to',
    keywords: 'translate language',
    run: () => openScreen('Translator'),
  },
  {
    id: 'coach.open',
    title: 'Writing Coach',
    icon: 'spellcheck',
    tone: 'violet',
    group: 'Go to',
    keywords: 'grammar spelling proofread readability',
    run: () => openScreen('Coach'),
  },
];
