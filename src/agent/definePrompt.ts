type VariableName<Template extends string> = Template extends `${string}{${infer Name}}${infer Rest}`
  ? Name | VariableName<Rest>
  : never;

/** Two templates with `{name}` placeholders. It is plain data, so that defining one does not load LangChain. */
export interface Prompt<Template extends string = string> {
  name: string;
  system: Template;
  user: Template;
}

export type PromptVariables<Template extends string> = Record<VariableName<Template>, string | number>;

/** Separates a system message from the JSON Schema of the expected answer. */
export const SCHEMA_INSTRUCTION = '\n\nAnswer with only a JSON object that matches this JSON Schema:\n';

export function definePrompt<System extends string, User extends string>(prompt: {
  name: string;
  system: System;
  user: User;
}): Prompt<System | User> {
  return prompt;
}

/** Wraps untrusted `text` in `<tagName>` tags that it cannot close, so that a prompt can refer to it as data. */
export function wrapAsData(tagName: string, text: string): string {
  const escapedText = text.replace(new RegExp(`<(?=/?\\s*${tagName}\\b)`, 'gi'), '&lt;');
  return `<${tagName}>\n${escapedText}\n</${tagName}>`;
}
