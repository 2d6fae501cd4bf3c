import { capitalize, clamp, mapValues, range } from 'es-toolkit';
import { listKeywords } from './sentences';

export interface JsonSchema {
  type?: string | string[];
  enum?: unknown[];
  const?: unknown;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  minItems?: number;
  maxItems?: number;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
}

const DEFAULT_ITEM_COUNT = 3;
const SHORT_FIELD_PATTERN = /title|name|heading|label|term|keyword|topic|quer(y|ies)|tone/i;

/** Returns a value of `rootSchema` whose strings are taken from `sentences` in turn. */
export function generateFromSchema(rootSchema: JsonSchema, sentences: readonly string[]): unknown {
  let sentenceIndex = 0;

  function generateString(fieldName: string): string {
    const sentence = sentences[sentenceIndex % sentences.length] ?? fieldName;
    sentenceIndex += 1;
    const title = capitalize(listKeywords(sentence).slice(0, 3).join(' '));
    return SHORT_FIELD_PATTERN.test(fieldName) && title ? title : sentence;
  }

  function generateValue(schema: JsonSchema, fieldName: string, itemIndex: number): unknown {
    const [alternative] = schema.anyOf ?? schema.oneOf ?? [];
    if (alternative) return generateValue(alternative, fieldName, itemIndex);
    if (schema.enum) return schema.enum[itemIndex % schema.enum.length];
    if ('const' in schema) return schema.const;

    switch ([schema.type].flat()[0]) {
      case 'object':
        return mapValues(schema.properties ?? {}, (property, name) => generateValue(property, name, itemIndex));
      case 'array':
        return range(clamp(DEFAULT_ITEM_COUNT, schema.minItems ?? 0, schema.maxItems ?? Infinity)).map(index =>
          generateValue(schema.items ?? {}, fieldName, index),
        );
      case 'integer':
      case 'number':
        return clamp(itemIndex + 1, schema.minimum ?? 0, schema.maximum ?? Infinity);
      case 'boolean':
        return true;
      case 'null':
        return null;
      default:
        return generateString(fieldName).slice(0, schema.maxLength);
    }
  }

  return generateValue(rootSchema, '', 0);
}
