import { shuffle, sortBy, uniqBy } from 'es-toolkit';
import { collapseWhitespace } from '../text/collapseWhitespace';
import type { CardText } from './cardFields';

export interface QuizQuestion {
  card: CardText;
  /** The backs of `card` and of other cards, shuffled. */
  choices: string[];
}

const MAX_QUESTION_COUNT = 10;
const MAX_DISTRACTOR_COUNT = 3;
/** Distractors come from this many answers of the nearest length, so that length does not reveal the correct one. */
const CANDIDATE_COUNT = 6;

export function getComparisonKey(text: string): string {
  return collapseWhitespace(text).toLowerCase();
}

/** The back of any card with the same front is also correct, so it is never a distractor. */
function pickDistractors(card: CardText, cards: readonly CardText[]): string[] {
  const frontKey = getComparisonKey(card.front);
  const correctKeys = cards
    .filter(({ front }) => getComparisonKey(front) === frontKey)
    .map(({ back }) => getComparisonKey(back));
  const wrongCards = shuffle(cards).filter(({ back }) => !correctKeys.includes(getComparisonKey(back)));
  const distinctCards = uniqBy(wrongCards, ({ back }) => getComparisonKey(back));
  const nearestCards = sortBy(distinctCards, [({ back }) => Math.abs(back.length - card.back.length)]);
  const candidates = nearestCards.slice(0, CANDIDATE_COUNT).map(({ back }) => back);
  return shuffle(candidates).slice(0, MAX_DISTRACTOR_COUNT);
}

/** Returns multiple-choice questions in random order. It is empty unless `cards` have two different answers. */
export function buildQuiz(cards: readonly CardText[]): QuizQuestion[] {
  const answeredCards = cards.filter(({ back }) => back.trim() !== '');
  return shuffle(answeredCards)
    .slice(0, MAX_QUESTION_COUNT)
    .map(card => ({ card, choices: shuffle([card.back, ...pickDistractors(card, answeredCards)]) }))
    .filter(({ choices }) => choices.length > 1);
}
