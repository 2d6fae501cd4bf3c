import { invert } from 'es-toolkit';
import { readString } from '../../domain/blocks/blockContent';
import { listBlockLinks } from '../../domain/blocks/blockText';
import { extractSubtrees } from '../../domain/editor/outlineEdits';
import { chooseLinkTarget, getBoundId, type Bindings } from '../../domain/inline/bindings';
import type { MarkdownResolvers, ResolvedAttachment } from '../../domain/markdown/resolveReferences';
import type { Block } from '../../domain/records/recordTypes';
import { findRecords } from '../../storage/replica/recordQueries';
import { formatBlocksAsMarkdown } from '../pages/markdownPages';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import type { EditorSession } from './EditorSession';

/** What the links and file paths in the last copied Markdown refer to. */
const getCopiedReferences = defineWorkspaceService(() => ({
  links: {} as Bindings,
  attachmentsByPath: new Map<string, ResolvedAttachment>(),
}));

export function getCopiedResolvers(workspace: Workspace): MarkdownResolvers {
  const { links, attachmentsByPath } = getCopiedReferences(workspace);
  return {
    resolveLink(target, syntax) {
      const id = syntax === 'wiki' ? getBoundId({ links }, 'links', target) : null;
      return id ? { id, title: target } : null;
    },
    resolveAttachment: path => attachmentsByPath.get(path) ?? null,
  };
}

function listAttachments(blocks: readonly Block[]): [path: string, attachment: ResolvedAttachment][] {
  return blocks.flatMap(({ type, mediaId, content }, index) => {
    if (!mediaId || (type !== 'image' && type !== 'audio' && type !== 'video' && type !== 'pdf')) return [];
    return [[`${type}-${index + 1}`, { type, mediaId, fileName: readString(content, 'fileName') }]];
  });
}

/** Puts the blocks and their descendants on the clipboard as Markdown. */
export async function copyBlocks({ workspace, document }: EditorSession, blockIds: readonly string[]): Promise<void> {
  const blocks = extractSubtrees(document.listBlocks(), blockIds, 0);
  const pageIds = blocks.flatMap(listBlockLinks).flatMap(link => link.pageId ?? []);
  const links: Bindings = {};
  for (const page of await findRecords(workspace.database, 'page', pageIds))
    links[chooseLinkTarget(links, page)] = page.id;
  const attachments = listAttachments(blocks);
  Object.assign(getCopiedReferences(workspace), { links, attachmentsByPath: new Map(attachments) });

  const targetsByPageId = invert(links);
  const markdown = await formatBlocksAsMarkdown(workspace, blocks, {
    getLinkTarget: pageId => targetsByPageId[pageId],
    getAttachmentPath: block => attachments.find(([, { mediaId }]) => mediaId === block.mediaId)?.[0],
  });
  // The blank line makes even a single copied line paste as a block.
  workspace.platform.clipboard.setText(`${markdown}\n\n`);
}
