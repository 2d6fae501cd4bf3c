import { escape as escapeHtml } from 'es-toolkit';
import { DomUtils, ElementType, parseDocument } from 'htmlparser2';
import { escapeInline } from '../../inline/parseInline';
import { escapeBlockStarts } from '../../markdown/blockSyntax';
import { formatCode, formatUrlLink } from '../../markdown/formatMarkdown';
import { collapseWhitespace } from '../../text/collapseWhitespace';
import { isOpenableUrl } from '../../text/isOpenableUrl';

type HtmlNode = ReturnType<typeof parseDocument>['children'][number];
type HtmlElement = Extract<HtmlNode, { attribs: unknown }>;

/** The first alternative consumes the elements in which Anki renders no math. */
const MATH_PATTERN =
  /<(script|style|pre|code)\b[^]*?<\/\1>|\\\(([^]+?)\\\)|\[\$\]([^]+?)\[\/\$\]|\\\[([^]+?)\\\]|\[\$\$\]([^]+?)\[\/\$\$\]/g;
const TAG_PATTERN = /<\/?[a-z][^<>]*>/gi;
const INPUT_GAP = '____';
const LINE_ELEMENTS = /^(?:div|p|h\d|tr|blockquote|details|summary|hr)$/;

const markersByElement = new Map(
  Object.entries({ b: '**', strong: '**', i: '*', em: '*', s: '~~', del: '~~', mark: '==' }),
);

/** Wraps each formula in an element of its own, because a formula can span several HTML elements. */
function markFormulas(html: string): string {
  return html.replace(MATH_PATTERN, (match, verbatimTag, mathJaxInline, latexInline, mathJaxBlock, latexBlock) => {
    if (verbatimTag) return match;
    const inlineTex: string | undefined = mathJaxInline ?? latexInline;
    const name = inlineTex ? 'inline-math' : 'block-math';
    const tex = String(inlineTex ?? mathJaxBlock ?? latexBlock).replace(TAG_PATTERN, ' ');
    return `<${name}>${tex.replaceAll('<', '&lt;')}</${name}>`;
  });
}

function getVerbatimText(node: HtmlNode): string {
  if (node.type !== ElementType.Tag) return DomUtils.textContent(node).replaceAll('\u00A0', ' ');
  if (node.name === 'br') return '\n';
  if (node.name === 'input') return INPUT_GAP;
  const text = node.children.map(getVerbatimText).join('');
  return node.name === 'div' || node.name === 'pre' ? text.replace(/\n?$/, '\n') : text;
}

function getVerbatimLine(node: HtmlNode): string {
  return collapseWhitespace(getVerbatimText(node));
}

/** Markers must touch their text and cannot span lines. */
function wrapLines(markdown: string, marker: string): string {
  if (markdown.includes('```')) return markdown;
  return markdown.replace(
    /^( *(?:- |\d+\. )?)(\S(?:.*\S)?)/gm,
    (_line, prefix, text) => prefix + marker + text + marker,
  );
}

function renderList({ name, children }: HtmlElement): string {
  const items = children.map(child => renderNodes([child]).trim()).filter(Boolean);
  const lines = items.map((item, index) => {
    const marker = name === 'ol' ? `${index + 1}. ` : '- ';
    return marker + item.replaceAll('\n', `\n${' '.repeat(marker.length)}`);
  });
  return `\n\n${lines.join('\n')}\n\n`;
}

function renderElement(element: HtmlElement): string {
  const { name, attribs, children } = element;
  const { href = '', src = '' } = attribs;
  switch (name) {
    case 'br':
      return '\n';
    case 'inline-math':
      return `$${getVerbatimLine(element)}$`;
    case 'block-math':
      return `\n\n$$${getVerbatimLine(element)}$$\n\n`;
    case 'pre':
      return `\n\n${formatCode(getVerbatimText(element).trimEnd(), '')}\n\n`;
    case 'code':
      return wrapLines(getVerbatimText(element), '`');
    case 'input':
      return escapeInline(INPUT_GAP);
    case 'img':
      return escapeInline(src.startsWith('data:') ? '[Picture]' : `[Picture: ${src}]`);
    case 'ul':
    case 'ol':
      return renderList(element);
    case 'td':
    case 'th':
      return `${renderNodes(children).trim()} `;
    case 'a':
      return isOpenableUrl(href) ? formatUrlLink(getVerbatimLine(element), href) : renderNodes(children);
    default:
      return wrapLines(renderNodes(children), markersByElement.get(name) ?? '');
  }
}

/** Scripts, styles and comments have node types of their own, so they are left out. */
function renderNodes(nodes: readonly HtmlNode[]): string {
  let markdown = '';
  for (const node of nodes) {
    const isLineStart = markdown.endsWith('\n');
    if (node.type === ElementType.Text) {
      const text = escapeInline(node.data.replace(/\s+/g, ' '));
      if (isLineStart) markdown += escapeBlockStarts(text.trimStart());
      else markdown += markdown.trim() === '' ? escapeBlockStarts(text) : text;
    } else if (node.type === ElementType.Tag && LINE_ELEMENTS.test(node.name)) {
      markdown += `${isLineStart ? '' : '\n'}${renderNodes(node.children).trim()}\n`;
    } else if (node.type === ElementType.Tag) {
      markdown += renderElement(node);
    }
  }
  return markdown;
}

/** Converts a side of a card into Markdown, with Anki's MathJax and LaTeX tags as `$…$` and `$$…$$`. */
export function convertCardSide(source: string, isHtml: boolean): string {
  const html = isHtml ? source : escapeHtml(source).replaceAll('\n', '<br>');
  const lines = renderNodes(parseDocument(markFormulas(html)).children).split('\n');
  return lines
    .map(line => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
