import type { BaseMessage } from '@langchain/core/messages';
import {
  ChatPromptTemplate,
  HumanMessagePromptTemplate,
  MessagesPlaceholder,
  SystemMessagePromptTemplate,
} from '@langchain/core/prompts';
import { memoize, sumBy } from 'es-toolkit';
import { z, type ZodType } from 'zod';
import type { AiClient, AiMessage, TextRequest, TextResult } from './AiClient';
import { AiError } from './AiError';
import { SCHEMA_INSTRUCTION, type Prompt, type PromptVariables } from './definePrompt';
import { extractJsonObject, removeThinking } from './modelOutput';
import { approximateTokenCount } from './tokenBudget';

export interface ChainOptions extends Pick<TextRequest, 'signal' | 'onText'> {
  /** Earlier turns, which go between the system and user messages. */
  history?: AiMessage[];
}

/** The truncated output of a request's completed calls, which a later attempt continues. */
export interface PartialOutput {
  text: string;
  saveText(text: string): Promise<void>;
}

const MAX_CONTINUATIONS = 8;
const MAX_OBJECT_ATTEMPTS = 2;
const MIN_CONTINUATION_TAIL_LENGTH = 400;

const CONTINUATION_INSTRUCTION =
  'Your answer was cut off. Continue from the exact character where it stopped. Repeat nothing and add no preamble.';

declare const process: { env: Record<string, string | undefined> };

// A chain sends its prompts to LangSmith when any of these variables is "true".
Object.assign(process.env, {
  LANGSMITH_TRACING: '',
  LANGSMITH_TRACING_V2: '',
  LANGCHAIN_TRACING: '',
  LANGCHAIN_TRACING_V2: '',
});

const parseSystemTemplate = memoize((template: string) => SystemMessagePromptTemplate.fromTemplate(template));
const parseUserTemplate = memoize((template: string) => HumanMessagePromptTemplate.fromTemplate(template));

function convertMessage({ type, text }: BaseMessage): AiMessage {
  if (type === 'system') return { role: 'system', content: text };
  return { role: type === 'ai' ? 'assistant' : 'user', content: text };
}

function estimateMessageTokens(messages: readonly AiMessage[]): number {
  return sumBy(messages, ({ content }) => approximateTokenCount(content));
}

/** Runs the chain of `prompt` and `callModel`. */
function invokeChain<Output>(
  prompt: Prompt,
  variables: Record<string, string | number>,
  { history = [], ...requestOptions }: ChainOptions,
  callModel: (request: TextRequest) => Promise<Output>,
): Promise<Output> {
  const template = ChatPromptTemplate.fromMessages([
    parseSystemTemplate(prompt.system),
    new MessagesPlaceholder('chatHistory'),
    parseUserTemplate(prompt.user),
  ]);
  const chain = template.pipe(({ messages }) =>
    callModel({ ...requestOptions, promptName: prompt.name, messages: messages.map(convertMessage) }),
  );
  return chain.invoke({ ...variables, chatHistory: history });
}

/** Checks the input size itself, because some local servers drop excess input without an error. */
async function requestText(client: AiClient, { onText, ...request }: TextRequest): Promise<TextResult> {
  if (estimateMessageTokens(request.messages) > client.contextTokens) throw new AiError('input_too_long');
  const result = await client.generateText({ ...request, onText: onText && (text => onText(removeThinking(text))) });
  return { ...result, text: removeThinking(result.text) };
}

/** A small model is given only the end of `text`, so that its context has room for more output. */
function buildContinuationMessages(client: AiClient, messages: AiMessage[], text: string): AiMessage[] {
  const freeTokens = client.contextTokens - client.maxOutputTokens - estimateMessageTokens(messages);
  const tail = [...text].slice(-Math.max(freeTokens, MIN_CONTINUATION_TAIL_LENGTH)).join('');
  return [...messages, { role: 'assistant', content: tail }, { role: 'user', content: CONTINUATION_INSTRUCTION }];
}

/** Returns the complete answer to `prompt`. Truncated output is continued with further calls. */
export function generateText<Template extends string>(
  client: AiClient,
  prompt: Prompt<Template>,
  variables: PromptVariables<Template>,
  { partialOutput, ...options }: ChainOptions & { partialOutput?: PartialOutput } = {},
): Promise<string> {
  return invokeChain(prompt, variables, options, async ({ messages, onText, ...request }) => {
    let text = partialOutput?.text ?? '';
    for (let callIndex = 0; callIndex <= MAX_CONTINUATIONS; callIndex += 1) {
      const result = await requestText(client, {
        ...request,
        messages: text === '' ? messages : buildContinuationMessages(client, messages, text),
        onText: onText && (continuation => onText(text + continuation)),
      });
      text += result.text;
      if (result.finishReason === 'stop') {
        if (text.trim() === '') throw new AiError('invalid_output');
        return text.trim();
      }
      if (result.text === '') break;
      await partialOutput?.saveText(text);
    }
    // Output that never ends is probably repeating itself, so the next attempt starts again.
    await partialOutput?.saveText('');
    throw new AiError('output_truncated');
  });
}

/** Returns the answer to `prompt` as a value of `schema`, an object schema. An invalid answer is requested once more. */
export function generateObject<Template extends string, Output>(
  client: AiClient,
  prompt: Prompt<Template>,
  variables: PromptVariables<Template>,
  schema: ZodType<Output>,
  options: ChainOptions = {},
): Promise<Output> {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io: 'input' });
  const system = `${prompt.system}${SCHEMA_INSTRUCTION}{outputSchema}`;
  const allVariables = { ...variables, outputSchema: JSON.stringify(jsonSchema) };

  return invokeChain({ ...prompt, system }, allVariables, options, async request => {
    let { messages } = request;
    for (let attemptIndex = 0; attemptIndex < MAX_OBJECT_ATTEMPTS; attemptIndex += 1) {
      const { text, finishReason } = await requestText(client, { ...request, messages, jsonSchema });
      if (finishReason === 'length') throw new AiError('output_truncated');
      const result = schema.safeParse(extractJsonObject(text));
      if (result.success) return result.data;
      const correction = `An earlier answer was invalid. Avoid these errors:\n${z.prettifyError(result.error)}`;
      messages = request.messages.map(({ role, content }) => ({
        role,
        content: role === 'system' ? `${content}\n\n${correction}` : content,
      }));
    }
    throw new AiError('invalid_output');
  });
}
