import { isMap, isNode, isScalar, isSeq, parseDocument, stringify } from 'yaml';
import { escapeBlockStarts } from '../../markdown/blockSyntax';
import { MAX_FIELD_LENGTH } from '../importLimits';

export type NoteProperty = [name: string, value: string | string[]];

export interface SplitNote {
  properties: NoteProperty[];
  body: string;
}

/** Holds the title of an exported page whose file name had to differ from it. */
export const EXACT_TITLE_KEY = 'sheaf-title';

const FRONT_MATTER_PATTERN = /^\s*---[ \t]*\n((?:[^]*?\n)??)(?:---|\.\.\.)[ \t]*(?:\n|$)/;

/** A value that is neither text nor a list of texts, such as `{{date}}` or `[[Page]]`, keeps its source. */
function readValue(node: unknown, source: string): NoteProperty[1] {
  // YAML reads `tags: #idea` as an empty value with a comment.
  if (isScalar(node)) return String(node.value || (node.comment ? `#${node.comment}` : ''));
  if (isSeq(node) && node.items.every(isScalar)) return node.items.flatMap(item => readValue(item, source) || []);
  return isNode(node) && node.range ? source.slice(node.range[0], node.range[1]).trim() : '';
}

/** Every value is read as text, so `007` and `1.10` keep their digits. Front matter that is not valid YAML stays text. */
export function splitFrontMatter(text: string): SplitNote {
  const [match, source = ''] = FRONT_MATTER_PATTERN.exec(text) ?? [];
  if (!match || source.length > MAX_FIELD_LENGTH) return { properties: [], body: text };

  const body = text.slice(match.length);
  const { contents, errors } = parseDocument(source, { schema: 'failsafe', uniqueKeys: false });
  if (!isMap(contents)) return { properties: [], body: source.trim() === '' ? body : text };
  if (errors.length > 0) return { properties: [], body: `${escapeBlockStarts(source)}\n${body}` };
  return {
    properties: contents.items.map(({ key, value }) => [String(readValue(key, source)), readValue(value, source)]),
    body,
  };
}

export function formatFrontMatter(properties: readonly [name: string, value: unknown][]): string {
  return properties.length === 0 ? '' : `---\n${stringify(new Map(properties), { lineWidth: 0 })}---\n\n`;
}
