import { callPartPrompt, callSynthesisPrompt, filingSectionPrompt } from '../../../src/agent/prompts/marketPrompts';
import { defineResponder, type Responder } from '../answers/Responder';
import { listSentences, removeDataTags } from '../answers/sentences';

const MAX_POINT_COUNT = 4;
const GUIDANCE_PATTERN = /expect|anticipate|plans|guidance/i;

const patternsBySection: Record<string, RegExp> = {
  Summary: /sells|designs|revenue was|net income was|announced/i,
  Business: /sells|designs|segments|made up/i,
  'Financial results': /revenue was|net sales|margin|net income/i,
  'Liquidity and capital': /cash|dividend|credit facility/i,
  Risks: /could|would|risk/i,
  Outlook: GUIDANCE_PATTERN,
  'Red flags and questions': /investigation|lawsuit|provision|weakness/i,
};

/** Returns each sentence with the label of the item that holds it. */
function listLabelledSentences(filing: string): { text: string; source: string }[] {
  return removeDataTags(filing)
    .split(/^(?=\[.+\]$)/m)
    .flatMap(item => listSentences(item).map(text => ({ text, source: /^\[(.+)\]/.exec(item)?.[1] ?? '' })));
}

export const trackersResponders: Responder[] = [
  defineResponder(filingSectionPrompt, ({ sectionTitle, filing }) => ({
    points: listLabelledSentences(filing)
      .filter(({ text }) => patternsBySection[sectionTitle]?.test(text))
      .slice(0, MAX_POINT_COUNT),
  })),
  defineResponder(callPartPrompt, ({ transcript }) => ({
    points: removeDataTags(transcript)
      .split('\n\n')
      .filter(turn => !turn.startsWith('Operator:'))
      .slice(0, MAX_POINT_COUNT)
      .map(turn => listSentences(turn).slice(0, 3).join(' ')),
  })),
  defineResponder(callSynthesisPrompt, ({ notes }) => {
    const statements = listSentences(notes).filter(sentence => !sentence.endsWith('?'));
    const confidentStatement = statements.find(sentence => /confident/i.test(sentence));
    return {
      takeaways: statements.filter(sentence => !GUIDANCE_PATTERN.test(sentence)).slice(0, MAX_POINT_COUNT),
      guidance: statements.filter(sentence => GUIDANCE_PATTERN.test(sentence)),
      tone: confidentStatement ? 'Confident' : 'Neutral',
      toneEvidence: confidentStatement ? `Management said: “${confidentStatement}”` : 'Management kept to the facts.',
    };
  }),
];
