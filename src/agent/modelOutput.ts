import { attempt } from 'es-toolkit';

const THINKING_TAG = '<think>';

/** Removes the leading `<think>` section of a reasoning model, also while it is still being streamed. */
export function removeThinking(output: string): string {
  if (THINKING_TAG.startsWith(output.trimStart())) return '';
  return output.replace(/^\s*<think>[\s\S]*?(<\/think>\s*|$)/, '');
}

/** Returns the value of `json`, or undefined when it is invalid. */
export function parseJson(json: string): unknown {
  const [error, value] = attempt((): unknown => JSON.parse(json));
  return error ? undefined : value;
}

/** Parses the JSON object in `output`, ignoring reasoning, code fences and prose around it. */
export function extractJsonObject(output: string): unknown {
  const text = removeThinking(output);
  return parseJson(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));
}
