import { escapeRegExp } from 'es-toolkit';
import type { Prompt, PromptVariables } from '../../../src/agent/definePrompt';

/** Returns the answer to a pair of messages, or null when they come from another prompt. */
export type Responder = (systemText: string, userText: string) => string | object | null;

/** Returns the values of the placeholders of `template` in `text`, or null when `text` has another form. */
function matchTemplate(template: string, text: string): Record<string, string> | null {
  // Splitting on a capturing group alternates literal text and placeholder names.
  const segments = template.split(/\{(\w+)\}/);
  const pattern = segments.map((segment, index) => (index % 2 === 0 ? escapeRegExp(segment) : '([^]*?)')).join('');
  const match = new RegExp(`^${pattern}$`).exec(text);
  const names = segments.filter((_, index) => index % 2 === 1);
  return match && Object.fromEntries(names.map((name, index) => [name, match[index + 1] ?? '']));
}

/** Answers `prompt` from the values of its variables. An object is sent as JSON. */
export function defineResponder<Template extends string>(
  prompt: Prompt<Template>,
  getAnswer: (variables: Record<keyof PromptVariables<Template>, string>) => string | object,
): Responder {
  return (systemText, userText) => {
    const systemVariables = matchTemplate(prompt.system, systemText);
    const userVariables = systemVariables && matchTemplate(prompt.user, userText);
    return userVariables && getAnswer({ ...systemVariables, ...userVariables } as Parameters<typeof getAnswer>[0]);
  };
}
