import { uniq } from 'es-toolkit';
import { escapeBlockStarts } from '../../markdown/blockSyntax';
import { removeFileExtension } from '../../media/fileNames';
import { getBaseName } from '../archivePaths';
import type { NoteDialect } from '../importTypes';
import { EXACT_TITLE_KEY, splitFrontMatter, type NoteProperty, type SplitNote } from './frontMatter';
import { getLogseqTitle, splitLogseqNote } from './logseq';
import {
  convertNotionCallouts,
  linkRelations,
  removeNotionId,
  removeRelationTargets,
  splitNotionTitle,
} from './notion';

export interface ParsedNote {
  title: string;
  tags: string[];
  aliases: string[];
  propertyText: string;
  /** The other properties as `Name: value` paragraphs, which the convert wizard reads, followed by the body. */
  markdown: string;
}

const TAGS_KEY_PATTERN = /^tags?$/i;
const ALIASES_KEY_PATTERN = /^alias(?:es)?$/i;

/** True for a front matter key that sets a field of the page instead of becoming a line. */
export function isPageFieldKey(name: string): boolean {
  return name === EXACT_TITLE_KEY || TAGS_KEY_PATTERN.test(name) || ALIASES_KEY_PATTERN.test(name);
}

function parseNotionNote(stem: string, text: string): ParsedNote {
  const { title = removeNotionId(stem), body } = splitNotionTitle(text);
  const [firstParagraph = ''] = body.split('\n\n', 1);
  const markdown = convertNotionCallouts(linkRelations(body));
  return { title, tags: [], aliases: [], propertyText: removeRelationTargets(firstParagraph), markdown };
}

function splitNote(stem: string, text: string, dialect: NoteDialect): SplitNote & { title: string } {
  const note = splitFrontMatter(text);
  if (dialect === 'markdown') return { ...note, title: stem };
  const { properties, body } = splitLogseqNote(note.body);
  return { title: getLogseqTitle(stem), properties: [...note.properties, ...properties], body };
}

function listNames(value: NoteProperty[1], separator: RegExp): string[] {
  const names = Array.isArray(value) ? value : value.split(separator);
  return names.map(name => name.trim().replace(/^#?\[\[(.*)\]\]$/, '$1')).filter(Boolean);
}

export function formatPropertyLine(name: string, text: string): string {
  return escapeBlockStarts(`${name}: ${text}`.trim());
}

export function parseNote(path: string, text: string, dialect: NoteDialect): ParsedNote {
  const stem = removeFileExtension(getBaseName(path));
  if (dialect === 'notion') return parseNotionNote(stem, text);

  const note = splitNote(stem, text, dialect);
  const titleKey = dialect === 'logseq' ? 'title' : EXACT_TITLE_KEY;
  const tagSeparator = dialect === 'logseq' ? /,/ : /[,\s]/;
  let { title } = note;
  const tags: string[] = [];
  const aliases: string[] = [];
  const lines: string[] = [];

  for (const [name, value] of note.properties) {
    if (name === titleKey) title = String(value);
    else if (TAGS_KEY_PATTERN.test(name)) tags.push(...listNames(value, tagSeparator));
    else if (ALIASES_KEY_PATTERN.test(name)) aliases.push(...listNames(value, /,/));
    else lines.push(formatPropertyLine(name, [value].flat().join(', ')));
  }
  return {
    title,
    tags: uniq(tags.map(tag => tag.replace(/^#/, '').replace(/\s+/g, '-')).filter(Boolean)),
    aliases: uniq(aliases),
    propertyText: lines.join('\n'),
    markdown: [...lines, note.body].join('\n\n'),
  };
}
