import { chunk, range } from 'es-toolkit';
import {
  claimCheckPrompt,
  claimQueryPrompt,
  researchGapsPrompt,
  researchPlanPrompt,
  researchReportPrompt,
  sourceReadingPrompt,
} from '../../../src/agent/prompts/researchPrompts';
import {
  chapterCritiquePrompt,
  chapterDraftPrompt,
  chapterRevisionPrompt,
  editingPassPrompt,
  outlinePrompt,
} from '../../../src/agent/prompts/writingPrompts';
import { defineResponder, type Responder } from '../answers/Responder';
import { countSharedKeywords, listKeywords, listSentences, rankSentences, removeDataTags } from '../answers/sentences';

const CHAPTER_TEMPLATES = [
  { title: 'Why it matters', plan: 'The problem, and who it affects.' },
  { title: 'How it works', plan: 'The main idea, with one worked example.' },
  { title: 'What it costs', plan: 'The trade-offs that the notes record.' },
  { title: 'What comes next', plan: 'Open questions, and a recommendation.' },
];
/** Drafts contain this phrase so that the editing pass has something to cut. */
const WORDY_PHRASE = 'It is worth noting that this';
const NEGATION_PATTERN = /\b(not|never|no)\b/i;

/** Returns the text of each numbered passage in the output of `formatPassages`. */
function listPassages(text: string): { marker: string; body: string }[] {
  const matches = text.matchAll(/^(\[\d+\]) .*\n([^]*?)(?=^\[\d+\] |^<\/passages>)/gm);
  return [...matches].map(([, marker = '', body = '']) => ({ marker, body: body.trim() }));
}

function findRelatedSentences(text: string, query: string, minKeywordCount: number): string[] {
  const sentences = rankSentences(listSentences(text), query);
  return sentences.filter(sentence => countSharedKeywords(sentence, query) >= minKeywordCount);
}

function getSubject(questions: string): string {
  return listKeywords(questions.split('\n')[0] ?? '')
    .slice(-2)
    .join(' ');
}

export const writingResponders: Responder[] = [
  defineResponder(outlinePrompt, ({ chapterCount }) => ({
    chapters: range(Number(chapterCount)).map(
      index =>
        CHAPTER_TEMPLATES[index] ?? {
          title: `Case study ${index - CHAPTER_TEMPLATES.length + 1}`,
          plan: 'One example from the notes.',
        },
    ),
  })),

  defineResponder(chapterDraftPrompt, ({ background, chapter }) => {
    const notes = listPassages(background).map(({ body }) => body);
    const sentences = rankSentences(listSentences(notes.join('\n')), chapter).slice(0, 6);
    const opening = `${WORDY_PHRASE} chapter covers “${chapter.replace(/^\d+\. |: [^]*/g, '')}”.`;
    return [opening, ...chunk(sentences, 3).map(paragraph => paragraph.join(' '))].join('\n\n');
  }),

  defineResponder(chapterCritiquePrompt, () => 'The draft ends abruptly. Close with a link to the next chapter.'),

  defineResponder(chapterRevisionPrompt, ({ draft }) => `${removeDataTags(draft)}\n\nThat leads to the next question.`),

  defineResponder(editingPassPrompt, ({ draft }) => ({
    edits: removeDataTags(draft)
      .split('\n')
      .filter(line => line.startsWith(WORDY_PHRASE))
      .map(original => ({ original, replacement: original.replace(WORDY_PHRASE, 'This'), reason: 'Wordy opening' })),
  })),

  defineResponder(researchPlanPrompt, ({ question }) => ({
    questions: [question, `What are the drawbacks of ${getSubject(question)}?`],
  })),

  defineResponder(sourceReadingPrompt, ({ page, questions }) => ({
    quotes: findRelatedSentences(page, questions, 1).slice(0, 3),
  })),

  defineResponder(researchGapsPrompt, ({ questions }) => ({
    questions: [`What are the alternatives to ${getSubject(questions)}?`],
  })),

  defineResponder(researchReportPrompt, ({ passages }) => {
    const [answer, ...findings] = listPassages(passages).map(({ marker, body }) => body + marker);
    if (findings.length === 0) return answer ?? '';
    return [answer, '## Findings', findings.map(finding => `- ${finding}`).join('\n')].join('\n\n');
  }),

  defineResponder(claimQueryPrompt, ({ claim }) => listKeywords(claim).slice(0, 12).join(' ')),

  defineResponder(claimCheckPrompt, ({ page, claim }) => {
    const [quote] = findRelatedSentences(page, claim, 2);
    if (!quote) return { quote: '', stance: 'unrelated' };
    return { quote, stance: NEGATION_PATTERN.test(quote) === NEGATION_PATTERN.test(claim) ? 'supports' : 'disputes' };
  }),
];
