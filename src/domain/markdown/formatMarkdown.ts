import { isListItem, readEmbed, readSchedule, readString, readTableRows } from '../blocks/blockContent';
import type { BlockFields, FootnoteBody } from '../blocks/blockDrafts';
import { formatPageLink, getBoundId, renameMarkers } from '../inline/bindings';
import { escapeInline } from '../inline/parseInline';
import { getBlockText } from '../pages/pageText';
import {
  BOOKMARK_CALLOUT,
  DEFAULT_CALLOUT_VARIANT,
  DUE_DATE_MARKER,
  escapeBlockStarts,
  SCHEDULE_CALLOUT,
  SUMMARY_CALLOUT,
  TOGGLE_MARKER,
} from './blockSyntax';
import { formatFootnoteDefinition } from './footnoteSyntax';

export interface FormatOptions {
  /** Returns the current title or path of a linked page. Without one, the link keeps its written target. */
  getLinkTarget?(pageId: string): string | null | undefined;
  /** Returns the path of a media block's file, not URL-encoded. Defaults to its file name. */
  getAttachmentPath?(block: BlockFields): string | null | undefined;
  footnotes?: readonly (FootnoteBody & { id: string })[];
}

/** A list item that later blocks can nest in. */
interface OpenItem {
  indentLevel: number;
  childPrefix: string;
  /** The item's number, or 0 when it is not numbered. */
  number: number;
}

function prefixLines(text: string, prefix: string): string {
  return text.replace(/^.*$/gm, line => (line === '' ? prefix.trimEnd() : prefix + line));
}

function formatCallout(name: string, body: string): string {
  return prefixLines(`[!${name}] ${body}`, '> ');
}

function formatUrlLink(label: string, encodedUrl: string): string {
  return `[${escapeInline(label).replaceAll('\n', ' ')}](${/[\s()]/.test(encodedUrl) ? `<${encodedUrl}>` : encodedUrl})`;
}

function formatCode(text: string, language: string): string {
  let fence = '```';
  while (text.includes(fence)) fence += '`';
  return `${fence}${language}\n${text}\n${fence}`;
}

function formatTable([header = [], ...bodyRows]: string[][]): string {
  return [header, header.map(() => '---'), ...bodyRows]
    .map(row => `| ${row.map(cell => cell.replaceAll('|', '\\|').replaceAll('\n', '<br>')).join(' | ')} |`)
    .join('\n');
}

/** Returns a block's Markdown without its indentation or list marker. */
function formatBody(block: BlockFields, formatInline: (source: string) => string, options: FormatOptions): string {
  const { type, content } = block;
  const text = getBlockText(block);
  const formatParagraph = (): string => escapeBlockStarts(formatInline(text.trim()));
  switch (type) {
    case 'text':
    case 'bullet':
    case 'numbered':
      return formatParagraph();
    case 'h1':
    case 'h2':
    case 'h3':
      return `${'#'.repeat(Number(type[1]))} ${formatParagraph().replaceAll('\n', ' ')}`;
    case 'todo':
      return `[${block.checked ? 'x' : ' '}] ${formatParagraph()}${block.dueDate ? ` ${DUE_DATE_MARKER} ${block.dueDate}` : ''}`;
    case 'toggle':
      return `${TOGGLE_MARKER} ${formatParagraph()}`;
    case 'quote':
      return prefixLines(formatInline(text).replace(/^(?=\\*\[!)/, '\\'), '> ');
    case 'callout':
      return formatCallout(readString(content, 'variant') || DEFAULT_CALLOUT_VARIANT, formatInline(text));
    case 'aiSummary':
      return formatCallout(SUMMARY_CALLOUT, text);
    case 'code':
      return formatCode(text, readString(content, 'language'));
    case 'math':
      return `$$\n${text}\n$$`;
    case 'divider':
      return '***';
    case 'table':
      return formatTable(readTableRows(content).map(row => row.map(formatInline)));
    case 'schedule': {
      const schedule = readSchedule(content);
      return schedule ? formatCallout(SCHEDULE_CALLOUT, `${text}\n${schedule.start} – ${schedule.end}`) : text;
    }
    case 'embed': {
      const { pageId, url } = readEmbed(content);
      if (pageId) return `!${formatPageLink(options.getLinkTarget?.(pageId) ?? text)}`;
      return url && formatCallout(BOOKMARK_CALLOUT, formatUrlLink(text, url));
    }
    case 'image':
    case 'audio':
    case 'video':
    case 'pdf': {
      const path = options.getAttachmentPath?.(block) ?? (readString(content, 'fileName') || type);
      return `!${formatUrlLink(text, path.split('/').map(encodeURIComponent).join('/'))}`;
    }
  }
}

/** Converts `blocks`, in page order, into Markdown that `parseMarkdown` reads back. Footnotes are renumbered. */
export function formatMarkdown(blocks: readonly BlockFields[], options: FormatOptions = {}): string {
  const footnotesById = new Map(options.footnotes?.map(footnote => [footnote.id, footnote]));
  const footnoteLabels = new Map<FootnoteBody, string>();

  function formatInline({ content }: BlockFields, source: string): string {
    return renameMarkers(source, (kind, key) => {
      const id = getBoundId(content, kind, key);
      if (id === null) return null;
      if (kind === 'links') return options.getLinkTarget?.(id) ?? null;
      const footnote = footnotesById.get(id);
      if (!footnote) return null;
      const label = footnoteLabels.get(footnote) ?? String(footnoteLabels.size + 1);
      footnoteLabels.set(footnote, label);
      return label;
    });
  }

  let markdown = '';
  let openItems: OpenItem[] = [];
  let previousItemBody: string | null = null;
  /** After a list with a comment, each new list needs one too, or it would continue that list. */
  let hasCommentedList = false;
  for (const block of blocks) {
    const { type, indentLevel = 0 } = block;
    const body = formatBody(block, source => formatInline(block, source), options);
    if (body === '' && !isListItem(type)) continue;

    const sibling = openItems.find(item => item.indentLevel === indentLevel);
    openItems = openItems.filter(item => item.indentLevel < indentLevel);
    const parent = openItems.at(-1);
    const prefix = parent?.childPrefix ?? '';
    // An empty item cannot interrupt its parent's text, and a blank line would end an empty parent.
    const continuesList = previousItemBody !== null && isListItem(type) && (body !== '' || sibling !== undefined);
    markdown += continuesList || (previousItemBody === '' && parent && !sibling) ? '\n' : '\n\n';
    // Markdown nests only under list items, so a comment carries any other indentation.
    const isLevelImplied = indentLevel === (parent ? parent.indentLevel + 1 : 0);
    const hasComment = !isLevelImplied || (isListItem(type) && !sibling && hasCommentedList);
    if (hasComment && !(sibling && isListItem(type))) markdown += `${prefix}<!-- indent ${indentLevel} -->\n`;
    hasCommentedList ||= !isLevelImplied && isListItem(type);

    if (isListItem(type)) {
      const number = type === 'numbered' ? (sibling?.number ?? 0) + 1 : 0;
      const marker = number > 0 ? `${number}. ` : '- ';
      const childPrefix = prefix + ' '.repeat(marker.length);
      markdown += (prefix + marker + prefixLines(body, childPrefix).trimStart()).trimEnd();
      openItems.push({ indentLevel, childPrefix, number });
    } else {
      markdown += prefixLines(body, prefix);
    }
    previousItemBody = isListItem(type) ? body : null;
  }

  const definitions = [...footnoteLabels].map(([footnote, label]) => formatFootnoteDefinition(label, footnote));
  return `${markdown}\n\n${definitions.join('\n')}`.trim();
}
