import type { BlockContent } from '../blocks/blockContent';
import type { BlockDraft } from '../blocks/blockDrafts';
import { bindPageLink, readBindings, type LinkedPage } from '../inline/bindings';
import { parseBracketSpans, replaceBracketSpans, type InlineSpan } from '../inline/parseInline';

/** `wiki` is the target of `[[target]]`. `path` is the relative address of `[label](path)`, as written. */
export type ReferenceSyntax = 'wiki' | 'path';

export interface ResolvedAttachment {
  type: 'image' | 'audio' | 'video' | 'pdf';
  mediaId: string;
  fileName: string;
}

export interface MarkdownResolvers {
  resolveLink?(target: string, syntax: ReferenceSyntax): LinkedPage | null;
  resolveAttachment?(target: string, syntax: ReferenceSyntax): ResolvedAttachment | null;
}

function isRelativePath(url: string): boolean {
  return !/^(?:[a-z][a-z\d+.-]*:|#|\/\/|$)/i.test(url);
}

/** Returns `source` with its relative links rewritten as page links, and adds every binding to `content`. */
export function bindLinks(source: string, content: BlockContent, { resolveLink }: MarkdownResolvers): string {
  if (!resolveLink) return source;
  return replaceBracketSpans(source, span => {
    if (span.kind === 'pageLink') {
      const page = resolveLink(span.target, 'wiki');
      if (page) content.links = { ...readBindings(content, 'links'), [span.target]: page.id };
      return undefined;
    }
    const page = span.kind === 'url' && isRelativePath(span.url) ? resolveLink(span.url, 'path') : null;
    if (!page) return undefined;
    const link = bindPageLink(content, page, span.text === page.title ? null : span.text);
    content.links = link.links;
    return link.source;
  });
}

function buildAttachmentDraft(attachment: ResolvedAttachment | null | undefined, caption: string): BlockDraft | null {
  if (!attachment) return null;
  const { type, mediaId, fileName } = attachment;
  // Obsidian reads a number in this position as the image's size.
  const isCaption = caption !== fileName && !/^\d+(?:x\d+)?$/.test(caption);
  return { type, mediaId, content: { text: isCaption ? caption : '', fileName } };
}

function resolveEmbed(span: InlineSpan, isWholeText: boolean, resolvers: MarkdownResolvers): BlockDraft | null {
  if ((span.kind !== 'url' && span.kind !== 'pageLink') || !(span.isEmbed || isWholeText)) return null;
  if (span.kind === 'url') {
    const attachment = isRelativePath(span.url) ? resolvers.resolveAttachment?.(span.url, 'path') : null;
    return buildAttachmentDraft(attachment, span.text === span.url ? '' : span.text);
  }
  const attachmentDraft = buildAttachmentDraft(resolvers.resolveAttachment?.(span.target, 'wiki'), span.label ?? '');
  if (attachmentDraft || !span.isEmbed || !isWholeText || span.heading) return attachmentDraft;
  const page = resolvers.resolveLink?.(span.target, 'wiki');
  return page ? { type: 'embed', content: { text: page.title, pageId: page.id } } : null;
}

/** Splits `source` into runs of text and the attachments or page embeds between them. */
export function splitAtEmbeds(source: string, resolvers: MarkdownResolvers): (string | BlockDraft)[] {
  if (!source.startsWith('[') && !source.includes('![')) return [source];
  const parts: (string | BlockDraft)[] = [];
  let textStart = 0;
  for (const span of parseBracketSpans(source)) {
    const draft = resolveEmbed(span, span.end - span.start === source.length, resolvers);
    if (!draft) continue;
    parts.push(source.slice(textStart, span.start).trim(), draft);
    textStart = span.end;
  }
  return [...parts, source.slice(textStart).trim()].filter(part => part !== '');
}
