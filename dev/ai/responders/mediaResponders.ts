import { scanCleanupPrompt } from '../../../src/agent/prompts/scanCleanupPrompt';
import { defineResponder, type Responder } from '../answers/Responder';
import { removeDataTags } from '../answers/sentences';

const lettersByDigit: Record<string, string> = { 0: 'o', 1: 'l', 5: 's' };

export const mediaResponders: Responder[] = [
  defineResponder(scanCleanupPrompt, ({ scan }) =>
    removeDataTags(scan)
      .replace(/(?<=[a-z])[015](?=[a-z])/g, digit => lettersByDigit[digit] ?? digit)
      .replace(/ [|~_]+(?= |$)/gm, ''),
  ),
];
