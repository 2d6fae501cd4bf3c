import { scanCleanupPrompt } from '../../../src/agent/prompts/scanCleanupPrompt';
import { defineResponder, type Responder } from '../answers/Responder';

const lettersByDigit: Record<string, string> = { 0: 'o', 1: 'l', 5: 's' };

export const mediaResponders: Responder[] = [
  defineResponder(scanCleanupPrompt, ({ scan }) =>
    scan.replace(/(?<=[a-z])[015](?=[a-z])/g, digit => lettersByDigit[digit] ?? digit).replace(/ [|~_]+(?= |$)/gm, ''),
  ),
];
