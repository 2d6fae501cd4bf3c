import { readEmbed, readSchedule, readString, readTableRows } from '../blocks/blockContent';
import type { BlockFields, FootnoteBody } from '../blocks/blockDrafts';
import { formatPageLink, getBoundId, renameMarkers } from '../inline/bindings';
import { escapeMarkup } from '../inline/parseInline';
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
import { joinOutline, prefixLines } from './joinOutline';

export interface FormatOptions {
  /** Returns the current title or path of a linked page. Without one, the link keeps its written target. */
  getLinkTarget?(pageId: string): string | null | undefined;
  /** Returns the path of a media block's file, not URL-encoded. Defaults to its file name. */
  getAttachmentPath?(block: BlockFields): string | null | undefined;
  footnotes?: readonly (FootnoteBody & { id: string })[];
}

function formatCallout(name: string, body: string): string {
  return prefixLines(`[!${name}] ${body}`, '> ');
}

export function formatUrlLink(label: string, encodedUrl: string): string {
  return `[${escapeMarkup(label).replaceAll('\n', ' ')}](${/[\s()]/.test(encodedUrl) ? `<${encodedUrl}>` : encodedUrl})`;
}

export function formatCode(text: string, language: string): string {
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

  const markdown = joinOutline(
    blocks.map(block => ({ ...block, body: formatBody(block, source => formatInline(block, source), options) })),
  );
  const definitions = [...footnoteLabels].map(([footnote, label]) => formatFootnoteDefinition(label, footnote));
  return `${markdown}\n\n${definitions.join('\n')}`.trim();
}
