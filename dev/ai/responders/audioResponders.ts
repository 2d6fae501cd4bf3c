import { chunk, upperFirst } from 'es-toolkit';
import {
  actionItemsPrompt,
  meetingSummaryPrompt,
  podcastChaptersPrompt,
  podcastSummaryPrompt,
  tidyVoiceNotePrompt,
} from '../../../src/agent/prompts/audioPrompts';
import { defineResponder, type Responder } from '../answers/Responder';
import { listKeywords, listSentences, removeDataTags } from '../answers/sentences';

const TASK_PATTERN = /^(?:We need to|(\w+) will) (.+?)(?: (?:by )?(tomorrow|\w+day))?\.$/;

function listNumberedLines(text: string): { lineNumber: number; text: string }[] {
  return [...text.matchAll(/^\[(\d+)\] (.*)$/gm)].map(([, number, line = '']) => ({
    lineNumber: Number(number),
    text: line,
  }));
}

export const audioResponders: Responder[] = [
  defineResponder(tidyVoiceNotePrompt, ({ dictation }) =>
    listSentences(removeDataTags(dictation).replace(/\b(um|uh|you know),? /gi, ''))
      .map(upperFirst)
      .join('\n\n'),
  ),
  defineResponder(meetingSummaryPrompt, ({ meeting }) => listSentences(meeting).slice(0, 2).join(' ')),
  defineResponder(actionItemsPrompt, ({ meeting }) => ({
    tasks: listNumberedLines(meeting).flatMap(({ lineNumber, text }) => {
      const [, owner = null, task, deadline = null] = TASK_PATTERN.exec(text) ?? [];
      return task ? [{ task: upperFirst(task), owner, deadline, lineNumber }] : [];
    }),
  })),
  defineResponder(podcastSummaryPrompt, ({ episode }) => {
    const sentences = listSentences(episode);
    return { summary: sentences.slice(0, 2).join(' '), keyPoints: sentences.slice(2, 6) };
  }),
  defineResponder(podcastChaptersPrompt, ({ episode, maxChapterCount }) => {
    const chapters = listNumberedLines(episode).map(({ lineNumber, text }) => ({
      title: upperFirst(listKeywords(text).slice(0, 3).join(' ')),
      lineNumber,
    }));
    const linesPerChapter = Math.max(1, Math.ceil(chapters.length / Number(maxChapterCount)));
    return { chapters: chunk(chapters, linesPerChapter).map(([firstChapter]) => firstChapter) };
  }),
];
