import { isListItem } from '../blocks/blockContent';
import type { BlockType } from '../records/recordTypes';

interface FormattedBlock {
  type: BlockType;
  indentLevel?: number;
  /** The block's Markdown without its indentation or list marker. */
  body: string;
}

/** A list item that later blocks can nest in. */
interface OpenItem {
  indentLevel: number;
  childPrefix: string;
  /** The item's number, or 0 when it is not numbered. */
  number: number;
}

export function prefixLines(text: string, prefix: string): string {
  return text.replace(/^.*$/gm, line => (line === '' ? prefix.trimEnd() : prefix + line));
}

/** Joins blocks with their list markers and nesting. Markdown nests only in lists, so a comment carries other levels. */
export function joinOutline(blocks: readonly FormattedBlock[]): string {
  let markdown = '';
  let openItems: OpenItem[] = [];
  let previousItemBody: string | null = null;

  for (const { type, indentLevel = 0, body } of blocks) {
    const isItem = isListItem(type);
    if (body === '' && !isItem) continue;

    const closedItem = openItems.find(item => item.indentLevel >= indentLevel);
    const sibling = closedItem?.indentLevel === indentLevel ? closedItem : undefined;
    openItems = openItems.filter(item => item.indentLevel < indentLevel);
    const parent = openItems.at(-1);
    const prefix = parent?.childPrefix ?? '';

    const isLevelImplied = indentLevel === (parent ? parent.indentLevel + 1 : 0);
    const wouldJoinDeeperList = isItem && closedItem !== sibling;
    // An empty item cannot interrupt its parent's text, and a blank line would end an empty parent.
    const continuesList = previousItemBody !== null && isItem && (body !== '' || sibling !== undefined);
    const followsEmptyParent = previousItemBody === '' && closedItem === undefined;
    const hasComment = !isLevelImplied || wouldJoinDeeperList;
    markdown += followsEmptyParent || (continuesList && !hasComment) ? '\n' : '\n\n';
    if (hasComment) markdown += `${prefix}<!-- indent ${indentLevel} -->\n`;

    if (isItem) {
      const number = type === 'numbered' ? (sibling?.number ?? 0) + 1 : 0;
      const marker = number > 0 ? `${number}. ` : '- ';
      const childPrefix = prefix + ' '.repeat(marker.length);
      markdown += (prefix + marker + prefixLines(body, childPrefix).trimStart()).trimEnd();
      openItems.push({ indentLevel, childPrefix, number });
    } else {
      markdown += prefixLines(body, prefix);
    }
    previousItemBody = isItem ? body : null;
  }
  return markdown;
}
