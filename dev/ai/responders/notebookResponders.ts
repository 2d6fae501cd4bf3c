import { uniqBy } from 'es-toolkit';
import { chatPrompt, NO_ANSWER_MARKER } from '../../../src/agent/prompts/chatPrompt';
import { queryExpansionPrompt } from '../../../src/agent/prompts/queryExpansionPrompt';
import { summaryPrompt } from '../../../src/agent/prompts/summaryPrompt';
import { synthesisPrompt } from '../../../src/agent/prompts/synthesisPrompt';
import { defineResponder, type Responder } from '../answers/Responder';
import { countSharedKeywords, listKeywords, listSentences, rankSentences, removeDataTags } from '../answers/sentences';

interface Finding {
  title: string;
  /** The passage's best sentence, with its citation. */
  claim: string;
  matchesQuery: boolean;
}

/** A question with more keywords than this names its own subject. */
const MAX_FOLLOW_UP_KEYWORDS = 2;

/** Returns one finding for each page in the output of `formatPassages`. */
function listFindings(passages: string, query: string): Finding[] {
  const matches = removeDataTags(passages).matchAll(/^(\[\d+\]) (.*)\n([^]*?)(?=^\[\d+\] |(?![^]))/gm);
  const findings = [...matches].map(([passage, marker, title = '', text = '']) => ({
    title,
    claim: `${(rankSentences(listSentences(text), query)[0] ?? title).replace(/\.$/, '')} ${marker}`,
    matchesQuery: countSharedKeywords(passage, query) > 0,
  }));
  return uniqBy(findings, ({ title }) => title);
}

function formatBullets(lines: readonly string[]): string {
  return lines.map(line => `- ${line}`).join('\n');
}

export const notebookResponders: Responder[] = [
  defineResponder(summaryPrompt, ({ page }) => {
    const [mainPoint = '', ...details] = listSentences(page);
    return `${mainPoint}\n\n${formatBullets(details.slice(0, 3))}`;
  }),

  defineResponder(chatPrompt, ({ passages, question }) => {
    const isFollowUp = listKeywords(question).length <= MAX_FOLLOW_UP_KEYWORDS;
    const findings = listFindings(passages, question).filter(({ matchesQuery }) => matchesQuery || isFollowUp);
    if (findings.length === 0) return NO_ANSWER_MARKER;
    const paragraphs = findings.slice(0, 3).map(({ title, claim }) => `**${title}.** ${claim}`);
    return ['Here is what your notes say.', ...paragraphs].join('\n\n');
  }),

  defineResponder(synthesisPrompt, ({ passages, concept }) => {
    const findings = listFindings(passages, concept);
    const titles = findings.map(({ title }) => `“${title}”`).join(', ');
    return [
      `Your notes discuss ${concept} in ${titles}.`,
      `## Key points\n\n${formatBullets(findings.map(({ claim }) => claim))}`,
      `## Open questions\n\n${formatBullets([`Which of these points about ${concept} has the strongest evidence?`])}`,
    ].join('\n\n');
  }),

  defineResponder(queryExpansionPrompt, ({ query }) => ({
    terms: listKeywords(query).map(keyword => (keyword.endsWith('s') ? keyword.slice(0, -1) : `${keyword}s`)),
  })),
];
