import { collapseWhitespace } from '../../text/collapseWhitespace';
import type { TextColumn } from './columnDrafts';

const MAX_COLUMN_COUNT = 30;
const MAX_KEY_WORD_COUNT = 4;

/** Captures the key and the value of an optionally bulleted line. Logseq and Dataview write two colons. */
const KEY_VALUE_PATTERN = /^(?:[-*+•]\s+)?([^:：[\]`$]{1,40})(?:::?|：)(.*)$/;
/** A line whose first colon belongs to a URL or a clock time. */
const URL_OR_TIME_PATTERN = /^[^:：]*(?::\/\/|\b\d{1,2}:\d{2}\b)/;
const MARKDOWN_LINK_PATTERN = /^(?:\[[^\]]*\]\((\S+)\)|<(http\S+)>)$/;

function parseKeyValueLine(line: string): { key: string; value: string } | null {
  const plainLine = line.replace(/(\*\*|\b__)(.+?)\1/g, '$2').trim();
  const [, rawKey, rawValue = ''] = KEY_VALUE_PATTERN.exec(plainLine) ?? [];
  if (rawKey === undefined || URL_OR_TIME_PATTERN.test(plainLine)) return null;

  const key = collapseWhitespace(rawKey);
  const value = rawValue.trim().replace(MARKDOWN_LINK_PATTERN, '$1$2');
  return key === '' || value === '' || key.split(' ').length > MAX_KEY_WORD_COUNT ? null : { key, value };
}

/**
 * Returns a column for each key of the `Key: value` lines in `pageTexts`, in order of appearance. Keys match in any
 * letter case and spacing, and a page's first value for a key wins. Only the 30 most frequent keys are kept.
 */
export function readKeyValueColumns(pageTexts: readonly string[]): TextColumn[] {
  const columnsByKey = new Map<string, { name: string; valuesByPageIndex: Map<number, string> }>();
  pageTexts.forEach((pageText, pageIndex) => {
    for (const line of pageText.split('\n')) {
      const entry = parseKeyValueLine(line);
      if (!entry) continue;
      const normalizedKey = entry.key.toLowerCase().replace(/[ _-]/g, '');
      const name = entry.key.charAt(0).toUpperCase() + entry.key.slice(1);
      const column = columnsByKey.get(normalizedKey) ?? { name, valuesByPageIndex: new Map<number, string>() };
      if (!column.valuesByPageIndex.has(pageIndex)) column.valuesByPageIndex.set(pageIndex, entry.value);
      columnsByKey.set(normalizedKey, column);
    }
  });

  const columns = [...columnsByKey.values()];
  const frequentColumns = [...columns]
    .sort((left, right) => right.valuesByPageIndex.size - left.valuesByPageIndex.size)
    .slice(0, MAX_COLUMN_COUNT);
  return columns
    .filter(column => frequentColumns.includes(column))
    .map(({ name, valuesByPageIndex }) => ({
      name,
      texts: pageTexts.map((_, pageIndex) => valuesByPageIndex.get(pageIndex) ?? ''),
    }));
}
