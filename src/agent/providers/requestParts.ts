import { isPlainObject, mapValues, pick } from 'es-toolkit';
import type { AiMessage } from '../AiClient';

export function splitSystemMessage(messages: readonly AiMessage[]): { system?: string; turns: AiMessage[] } {
  return {
    system: messages.find(({ role }) => role === 'system')?.content,
    turns: messages.filter(({ role }) => role !== 'system'),
  };
}

/** Keeps the JSON Schema keywords that every provider accepts. The answer is validated against the full schema later. */
export function simplifyJsonSchema(schema: unknown): unknown {
  if (!isPlainObject(schema)) return schema;
  const { properties, items } = schema;
  const alternatives: unknown = schema.anyOf ?? schema.oneOf;
  return {
    ...pick(schema, ['type', 'description', 'enum', 'required']),
    ...('const' in schema && { enum: [schema.const] }),
    ...(items !== undefined && { items: simplifyJsonSchema(items) }),
    ...(Array.isArray(alternatives) && { anyOf: alternatives.map(simplifyJsonSchema) }),
    ...(isPlainObject(properties) && {
      properties: mapValues(properties, simplifyJsonSchema),
      additionalProperties: false,
    }),
  };
}

export function buildWebSearchInstruction(query: string): string {
  return `Search the web and answer briefly, citing several independent sources:\n${query}`;
}
