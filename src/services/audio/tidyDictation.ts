import { AiError } from '../../agent/AiError';
import { generateText } from '../../agent/chains';
import { wrapAsData } from '../../agent/definePrompt';
import { processInParts, type TextPart } from '../../agent/processInParts';
import { tidyVoiceNotePrompt } from '../../agent/prompts/audioPrompts';
import { getAiClient } from '../ai/getAiClient';
import type { Workspace } from '../workspace/Workspace';

/** Returns `text` without filler words, in paragraphs. */
export async function tidyDictation(workspace: Workspace, text: string): Promise<string> {
  const client = await getAiClient(workspace);

  async function tidyPart(part: TextPart): Promise<string> {
    const variables = { dictation: wrapAsData('dictation', part.text) };
    const tidiedText = await generateText(client, tidyVoiceNotePrompt, variables, { signal: workspace.closeSignal });
    // An empty answer would erase the user's words.
    if (tidiedText.trim() === '') throw new AiError('invalid_output');
    return tidiedText.trim();
  }

  return (await processInParts(client, text.trim(), tidyPart, { maxPartTokens: client.maxOutputTokens })).join('\n\n');
}
