import type { MarkedToken, Token, Tokens } from 'marked';
import { MAX_FOOTNOTE_LENGTH, MAX_INDENT_LEVEL } from '../blocks/blockContent';
import type { BlockDraft } from '../blocks/blockDrafts';
import { listFootnoteLabels } from '../blocks/blockText';
import { formatCalendarDay } from '../dates/formatDates';
import { hasInlineMarkup } from '../inline/parseInline';
import { lexBlocks } from './blockLexer';
import { DUE_DATE_MARKER, TOGGLE_MARKER, unescapeBlockStarts } from './blockSyntax';
import { buildHeadingDrafts, buildQuoteDrafts, buildTableDrafts, buildTextDrafts } from './buildDrafts';
import { parseFootnoteBody } from './footnoteSyntax';
import { splitAtEmbeds, type MarkdownResolvers } from './resolveReferences';

/** `text` is the TeX source, the indent level or the footnote's label. */
interface NotebookToken {
  type: 'mathBlock' | 'indentComment' | 'footnoteDefinition';
  raw: string;
  text: string;
  body: string;
}

const BLOCK_MARKUP_PATTERN = /^(?:[ \t>+=<-]|\d+[.)])|\|/m;
const DUE_DATE_PATTERN = new RegExp(` ?${DUE_DATE_MARKER} (\\d{4}-\\d\\d-\\d\\d)$`);
const MAX_LIST_START = 99;
const CHECKBOX_PATTERN = /^\[[ xX]\] */;
/** marked does not treat a checkbox without text as a task. */
const EMPTY_TASK_PATTERN = /^\[[ xX]\]$/;

/** Returns the kind and state of a list item, and its text without their markers. */
function parseItemMarkers(
  item: Tokens.ListItem,
  text: string,
  isOrdered: boolean,
): Omit<BlockDraft, 'content'> & { text: string } {
  if (item.task) {
    const [marker = '', day] = DUE_DATE_PATTERN.exec(text) ?? [];
    const fields = { type: 'todo', checked: item.checked === true } as const;
    const isValidDay = day !== undefined && formatCalendarDay(day) === day;
    return isValidDay ? { ...fields, dueDate: day, text: text.slice(0, -marker.length) } : { ...fields, text };
  }
  if (EMPTY_TASK_PATTERN.test(text)) return { type: 'todo', checked: text !== '[ ]', text: '' };
  if (text.startsWith(TOGGLE_MARKER)) return { type: 'toggle', text: text.slice(TOGGLE_MARKER.length).trimStart() };
  return { type: isOrdered ? 'numbered' : 'bullet', text };
}

class DraftCollector {
  readonly drafts: BlockDraft[] = [];
  private readonly definitionsByLabel = new Map<string, NotebookToken>();

  constructor(private readonly resolvers: MarkdownResolvers) {}

  addTokens(tokens: readonly Token[], indentLevel: number): void {
    let commentedLevel: number | null = null;
    for (const token of tokens as (MarkedToken | NotebookToken)[]) {
      if (token.type === 'space') continue;
      if (token.type !== 'indentComment') this.addToken(token, commentedLevel ?? indentLevel);
      commentedLevel = token.type === 'indentComment' ? Number(token.text) : null;
    }
  }

  /** Gives each draft the footnotes that it refers to. A definition without a marker stays text. */
  attachFootnotes(): void {
    if (this.definitionsByLabel.size === 0) return;
    const unusedDefinitions = new Set(this.definitionsByLabel.values());
    for (const draft of this.drafts) {
      for (const label of listFootnoteLabels(draft)) {
        const definition = this.definitionsByLabel.get(label);
        if (!definition) continue;
        unusedDefinitions.delete(definition);
        (draft.footnotes ??= []).push({ label, ...parseFootnoteBody(definition.body) });
      }
    }
    for (const { raw } of unusedDefinitions) this.addParts([raw.trim()], 0);
  }

  private addDrafts(drafts: readonly BlockDraft[], indentLevel: number): void {
    for (const draft of drafts) this.drafts.push({ ...draft, indentLevel: Math.min(indentLevel, MAX_INDENT_LEVEL) });
  }

  private addParts(parts: readonly (string | BlockDraft)[], indentLevel: number): void {
    for (const part of parts) {
      this.addDrafts(typeof part === 'string' ? buildTextDrafts('text', part, this.resolvers) : [part], indentLevel);
    }
  }

  private addToken(token: MarkedToken | NotebookToken, indentLevel: number): void {
    const { resolvers } = this;
    switch (token.type) {
      case 'heading':
        return this.addDrafts(buildHeadingDrafts(token, resolvers), indentLevel);
      case 'code':
        return this.addDrafts(
          buildTextDrafts('code', token.text, resolvers, { language: token.lang ?? '' }),
          indentLevel,
        );
      case 'mathBlock':
        return this.addDrafts(buildTextDrafts('math', token.text.trim(), resolvers), indentLevel);
      case 'blockquote':
        return this.addDrafts(buildQuoteDrafts(token.text.trim(), resolvers), indentLevel);
      case 'table':
        return this.addDrafts(buildTableDrafts(token, resolvers), indentLevel);
      case 'hr':
        return this.addDrafts([{ type: 'divider', content: {} }], indentLevel);
      case 'list':
        return this.addList(token, indentLevel);
      case 'footnoteDefinition':
        return this.addDefinition(token, indentLevel);
      default: {
        const source = 'text' in token ? token.text : token.raw;
        return this.addParts(splitAtEmbeds(unescapeBlockStarts(source.trim()), resolvers), indentLevel);
      }
    }
  }

  /** A repeated or over-long definition stays text. */
  private addDefinition(token: NotebookToken, indentLevel: number): void {
    const staysText = this.definitionsByLabel.has(token.text) || token.body.length > MAX_FOOTNOTE_LENGTH;
    if (staysText) this.addParts([token.raw.trim()], indentLevel);
    else this.definitionsByLabel.set(token.text, token);
  }

  private addList({ items, ordered, start }: Tokens.List, indentLevel: number): void {
    // Lines that start with a number such as a year need not be consecutive, so they stay text.
    if (Number(start) > MAX_LIST_START) {
      for (const item of items) this.addParts(splitAtEmbeds(item.raw.trim(), this.resolvers), indentLevel);
      return;
    }

    let impliedNumber = 1;
    for (const [index, item] of items.entries()) {
      const number = Number(start) + index;
      const draftIndex = this.drafts.length;
      this.addListItem(item, ordered, indentLevel);
      // A task among the items is another kind of block, after which the numbering would restart.
      const draft = this.drafts[draftIndex];
      if (draft?.type === 'numbered' && number !== impliedNumber) draft.content.listStart = number;
      impliedNumber = draft?.type === 'numbered' ? number + 1 : 1;
    }
  }

  private addListItem(item: Tokens.ListItem, isOrdered: boolean, indentLevel: number): void {
    const tokens = item.tokens.filter(token => token.type !== 'checkbox');
    const [firstToken] = tokens;
    if (firstToken?.type === 'heading' && !item.task && /^.*#/.test(item.raw)) {
      // Logseq writes every block as a list item, headings included.
      this.addTokens([firstToken], indentLevel);
      return this.addTokens(tokens.slice(1), indentLevel + 1);
    }

    const hasText = firstToken?.type === 'text' || firstToken?.type === 'paragraph';
    const source = hasText ? firstToken.text.trim() : '';
    // In a loose list, marked leaves the checkbox in the text.
    const itemSource = item.task && item.loose ? source.replace(CHECKBOX_PATTERN, '') : source;
    const { text, ...fields } = parseItemMarkers(item, itemSource, isOrdered);
    const parts = splitAtEmbeds(unescapeBlockStarts(text), this.resolvers);
    const [itemText, childParts] = typeof parts[0] === 'string' ? [parts[0], parts.slice(1)] : ['', parts];
    const itemDrafts = buildTextDrafts(fields.type, itemText, this.resolvers).map(draft => ({ ...draft, ...fields }));
    this.addDrafts(itemDrafts, indentLevel);
    this.addParts(childParts, indentLevel + 1);
    this.addTokens(tokens.slice(hasText ? 1 : 0), indentLevel + 1);
  }
}

/** Converts Markdown into block drafts. Syntax that has no block kind stays text. */
export function parseMarkdown(markdown: string, resolvers: MarkdownResolvers = {}): BlockDraft[] {
  const source = markdown.replace(/\r\n?/g, '\n');
  if (!hasInlineMarkup(source) && !BLOCK_MARKUP_PATTERN.test(source)) {
    const paragraphs = source.split('\n\n').flatMap(paragraph => paragraph.trim() || []);
    return paragraphs.flatMap(text => buildTextDrafts('text', text, {})).map(draft => ({ ...draft, indentLevel: 0 }));
  }
  const collector = new DraftCollector(resolvers);
  collector.addTokens(lexBlocks(source), 0);
  collector.attachFootnotes();
  return collector.drafts;
}
