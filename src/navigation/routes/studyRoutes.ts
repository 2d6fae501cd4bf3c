import type { DeckScope } from '../../domain/flashcards/cardFields';
import type { Flashcard } from '../../domain/records/recordTypes';
import { CoachScreen } from '../../screens/coach/CoachScreen';
import { PageCoachScreen } from '../../screens/coach/PageCoachScreen';
import { CardEditorScreen } from '../../screens/flashcards/CardEditorScreen';
import { DeckScreen } from '../../screens/flashcards/DeckScreen';
import { FlashcardsScreen } from '../../screens/flashcards/FlashcardsScreen';
import { GenerateCardsScreen } from '../../screens/flashcards/GenerateCardsScreen';
import { QuizScreen } from '../../screens/flashcards/QuizScreen';
import { ReviewScreen } from '../../screens/flashcards/ReviewScreen';
import { TranslatorScreen } from '../../screens/translator/TranslatorScreen';
import type { ScreenLoaders } from '../routeTypes';

export type StudyRoutes = {
  /** Edits `card`, or adds cards to `deckName`. */
  CardEditor: { card?: Flashcard; deckName?: string } | undefined;
  Coach: undefined;
  Deck: { deckName: string };
  Flashcards: undefined;
  GenerateCards: { pageId: string };
  PageCoach: { pageId: string };
  Quiz: { deckName: string };
  Review: { deckName: DeckScope };
  Translator: undefined;
};

export const studyScreens: ScreenLoaders<StudyRoutes> = {
  CardEditor: () => CardEditorScreen,
  Coach: () => CoachScreen,
  Deck: () => DeckScreen,
  Flashcards: () => FlashcardsScreen,
  GenerateCards: () => GenerateCardsScreen,
  PageCoach: () => PageCoachScreen,
  Quiz: () => QuizScreen,
  Review: () => ReviewScreen,
  Translator: () => TranslatorScreen,
};
