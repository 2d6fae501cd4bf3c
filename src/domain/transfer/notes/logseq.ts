import dayjs from 'dayjs';
import advancedFormat from 'dayjs/plugin/advancedFormat';
import { decodePercentEscapes } from '../archivePaths';
import type { NoteProperty, SplitNote } from './frontMatter';

dayjs.extend(advancedFormat);

const GRAPH_FILE_PATTERN = /(?:^|\/)(?:logseq\/config\.edn|journals\/\d{4}_\d\d_\d\d\.md)$/;
const JOURNAL_STEM_PATTERN = /^\d{4}_\d\d_\d\d$/;
const PAGE_PROPERTIES_PATTERN = /^(?:[\w-]+:: .*(?:\n|$))+/;
const TASK_PATTERN = /^([ \t]*- )(TODO|DOING|NOW|LATER|WAITING|DONE) /gm;
const DISPLAY_STATE_PATTERN = /\n[ \t]*collapsed:: true$|\{:height \d+,? :width \d+\}/gm;

export function isLogseqGraph(paths: readonly string[]): boolean {
  return paths.some(path => GRAPH_FILE_PATTERN.test(path));
}

/** Returns the name by which Logseq links to the page in the file named `stem`. */
export function getLogseqTitle(stem: string): string {
  if (JOURNAL_STEM_PATTERN.test(stem)) return dayjs(stem.replaceAll('_', '-')).format('MMM Do, YYYY');
  return decodePercentEscapes(stem.replaceAll('___', '/'));
}

/** Splits off the leading `name:: value` lines, and rewrites task keywords as checkboxes. */
export function splitLogseqNote(text: string): SplitNote {
  const [header = ''] = PAGE_PROPERTIES_PATTERN.exec(text) ?? [];
  const properties = [...header.matchAll(/^(.+?):: (.*)$/gm)].map(([, name = '', value = '']): NoteProperty => [
    name,
    value.trim(),
  ]);
  const body = text
    .slice(header.length)
    .replace(DISPLAY_STATE_PATTERN, '')
    .replace(
      TASK_PATTERN,
      (_match, bullet: string, keyword: string) => `${bullet}[${keyword === 'DONE' ? 'x' : ' '}] `,
    );
  return { properties, body };
}
