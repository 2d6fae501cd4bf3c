import { clamp, sumBy } from 'es-toolkit';
import { countWords } from '../text/countWords';
import { splitSentences } from '../text/sentences';

export interface FleschScores {
  /** Flesch reading ease, from 0 (hardest) to 100. */
  readingEase: number;
  /** The Flesch–Kincaid US school grade. */
  gradeLevel: number;
}

export interface Readability {
  /** A script without spaces between words is measured in characters. */
  unit: 'word' | 'character';
  unitCount: number;
  sentenceCount: number;
  unitsPerSentence: number;
  readingMinutes: number;
  /** The scores, or the reason that they do not apply. */
  scores: FleschScores | 'tooShort' | 'notEnglish';
}

export const MIN_SCORED_WORD_COUNT = 10;

const UNITS_PER_MINUTE = { word: 230, character: 400 };
const MIN_FUNCTION_WORD_SHARE = 0.08;

/** Thai, Lao, Burmese, Khmer, Japanese and Chinese. */
const UNSPACED_CHARACTER_PATTERN = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/g;
/** Frequent in English, and rare in other languages of the Latin script. */
const FUNCTION_WORDS = new Set(
  `the and that with this are be been have has had not you your it its of to for from they their which were would can
  but at or she his our what when there than`.split(/\s+/),
);

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function countSentences(text: string): number {
  return splitSentences(text).filter(sentence => /\p{L}/u.test(sentence)).length;
}

/** Estimates the syllables of a lower-case English word from its vowel groups, without silent endings. */
export function countSyllables(word: string): number {
  const hasSyllabicEnding = /[^aeiouyl]le[sd]?$|[td]ed$|(?:[sxzcg]|[cs]h)es$/.test(word);
  const voicedPart = hasSyllabicEnding ? word : word.replace(/([^aeiou])e[sd]?$/, '$1');
  return Math.max(1, countMatches(voicedPart, /[aeiouy]+/g));
}

function computeScores(text: string, sentenceCount: number): Readability['scores'] {
  if (countMatches(text, /[a-z]/gi) < countMatches(text, /\p{L}/gu) / 2) return 'notEnglish';
  const words = text.toLowerCase().match(/[\p{L}\d][\p{L}\d'’-]*/gu) ?? [];
  if (words.length < MIN_SCORED_WORD_COUNT) return 'tooShort';
  if (words.filter(word => FUNCTION_WORDS.has(word)).length < words.length * MIN_FUNCTION_WORD_SHARE) {
    return 'notEnglish';
  }
  const wordsPerSentence = words.length / sentenceCount;
  const syllablesPerWord = sumBy(words, countSyllables) / words.length;
  return {
    readingEase: clamp(Math.round(206.835 - 1.015 * wordsPerSentence - 84.6 * syllablesPerWord), 0, 100),
    gradeLevel: Math.max(1, Math.round(0.39 * wordsPerSentence + 11.8 * syllablesPerWord - 15.59)),
  };
}

/** Measures plain `text`. A line break ends a sentence, as it does after a heading or a list item. */
export function measureReadability(text: string): Readability {
  const characterCount = countMatches(text, /[\p{L}\d]/gu);
  const unit = countMatches(text, UNSPACED_CHARACTER_PATTERN) > characterCount / 2 ? 'character' : 'word';
  const unitCount = unit === 'word' ? countWords(text) : characterCount;
  const sentenceCount = countSentences(text);
  return {
    unit,
    unitCount,
    sentenceCount,
    unitsPerSentence: Math.round(unitCount / Math.max(1, sentenceCount)),
    readingMinutes: Math.ceil(unitCount / UNITS_PER_MINUTE[unit]),
    scores: computeScores(text, sentenceCount),
  };
}
