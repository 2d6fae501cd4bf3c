import { chunk } from 'es-toolkit';
import type { AiMessage } from '../../../src/agent/AiClient';
import { SCHEMA_INSTRUCTION } from '../../../src/agent/definePrompt';
import { responders } from '../responders/responders';
import { generateFromSchema } from './generateFromSchema';
import { listSentences } from './sentences';

const MAX_SENTENCE_COUNT = 6;
const SENTENCES_PER_PARAGRAPH = 3;

function generateParagraphs(sentences: readonly string[]): string {
  return chunk(sentences.slice(0, MAX_SENTENCE_COUNT), SENTENCES_PER_PARAGRAPH)
    .map(paragraph => paragraph.join(' '))
    .join('\n\n');
}

/** Derives an answer from `messages`: by the prompt's responder if it has one, else from the input's sentences. */
export function generateAnswer(messages: readonly AiMessage[]): string {
  const systemContent = messages.find(({ role }) => role === 'system')?.content ?? '';
  const [systemText = '', schemaSection] = systemContent.split(SCHEMA_INSTRUCTION);
  const userText = messages.at(-1)?.content ?? '';

  for (const respond of responders) {
    const answer = respond(systemText, userText);
    if (answer !== null) return typeof answer === 'string' ? answer : JSON.stringify(answer);
  }

  const sentences = listSentences(userText);
  const schemaJson = schemaSection?.split('\n')[0];
  if (!schemaJson) return generateParagraphs(sentences);
  return JSON.stringify(generateFromSchema(JSON.parse(schemaJson), sentences));
}

/** Splits `text` into the pieces of a simulated stream. They concatenate to `text`. */
export function splitIntoChunks(text: string, chunkCount: number = 12): string[] {
  const words = text.split(/(?<=\s)/);
  return chunk(words, Math.ceil(words.length / chunkCount)).map(chunkWords => chunkWords.join(''));
}
