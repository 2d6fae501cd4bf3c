import { isListItem } from '../blocks/blockContent';
import type { BlockFields } from '../blocks/blockDrafts';
import { numberListItems } from '../blocks/numberListItems';

interface FormattedBlock extends BlockFields {
  /** The block's Markdown without its indentation or list marker. */
  body: string;
}

/** A list item that later blocks can nest in. */
interface OpenItem {
  indentLevel: number;
  childPrefix: string;
}

export function prefixLines(text: string, prefix: string): string {
  return text.replace(/^.*$/gm, line => (line === '' ? prefix.trimEnd() : prefix + line));
}

/** Joins blocks with their list markers and nesting. Markdown nests only in lists, so a comment carries other levels. */
export function joinOutline(blocks: readonly FormattedBlock[]): string {
  const listNumbers = numberListItems(blocks);
  let markdown = '';
  let openItems: OpenItem[] = [];
  let previousItemBody: string | null = null;

  for (const [index, { type, indentLevel = 0, body }] of blocks.entries()) {
    const isItem = isListItem(type);
    if (body === '' && !isItem) continue;

    const closedItem = openItems.find(item => item.indentLevel >= indentLevel);
    const sibling = closedItem?.indentLevel === indentLevel ? closedItem : undefined;
    openItems = openItems.filter(item => item.indentLevel < indentLevel);
    const parent = openItems.at(-1);
    const prefix = parent?.childPrefix ?? '';

    const isLevelImplied = indentLevel === (parent ? parent.indentLevel + 1 : 0);
    const wouldJoinDeeperList = isItem && closedItem !== sibling;
    const marker = type === 'numbered' ? `${listNumbers[index]}. ` : '- ';
    const canInterruptParentText = body !== '' && (type !== 'numbered' || listNumbers[index] === 1);
    const continuesList = previousItemBody !== null && isItem && (canInterruptParentText || sibling !== undefined);
    // A blank line would end an empty parent.
    const followsEmptyParent = previousItemBody === '' && closedItem === undefined;
    const hasComment = !isLevelImplied || wouldJoinDeeperList;
    markdown += followsEmptyParent || (continuesList && !hasComment) ? '\n' : '\n\n';
    if (hasComment) markdown += `${prefix}<!-- indent ${indentLevel} -->\n`;

    if (isItem) {
      const childPrefix = prefix + ' '.repeat(marker.length);
      markdown += (prefix + marker + prefixLines(body, childPrefix).trimStart()).trimEnd();
      openItems.push({ indentLevel, childPrefix });
    } else {
      markdown += prefixLines(body, prefix);
    }
    previousItemBody = isItem ? body : null;
  }
  return markdown;
}
