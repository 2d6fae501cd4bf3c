import type { BlockDraft } from '../../../domain/blocks/blockDrafts';
import { parseMarkdown } from '../../../domain/markdown/parseMarkdown';
import type { ResolvedAttachment } from '../../../domain/markdown/resolveReferences';
import { getBaseName } from '../../../domain/transfer/archivePaths';
import type { ImportPlan, SkippedFile, SourceFile } from '../../../domain/transfer/importTypes';
import { LinkIndex } from '../../../domain/transfer/notes/LinkIndex';
import { localizeNotionUrls } from '../../../domain/transfer/notes/notion';
import { importMedia } from '../../media/importMedia';
import type { Workspace } from '../../workspace/Workspace';
import { createTransferPath, runOrSkip } from '../TransferContext';
import type { ChangeBatcher } from './ChangeBatcher';

export function buildAttachmentDraft({ type, mediaId, fileName }: ResolvedAttachment): BlockDraft {
  return { type, mediaId, content: { text: '', fileName } };
}

/** Converts the notes of one import into blocks, and imports each attachment when a note first refers to it. */
export class NoteConverter {
  /** Null marks a file that could not be imported. */
  readonly attachmentsByFile = new Map<SourceFile, ResolvedAttachment | null>();
  private readonly links: LinkIndex;

  constructor(
    private readonly workspace: Workspace,
    private readonly plan: ImportPlan,
    private readonly batcher: ChangeBatcher,
    private readonly skippedFiles: SkippedFile[],
  ) {
    this.links = new LinkIndex(plan);
  }

  /** The resolvers are synchronous, so a note with new attachments is parsed again once they are imported. */
  async convertMarkdown(markdown: string, sourcePath: string): Promise<BlockDraft[]> {
    const source = localizeNotionUrls(markdown, notionId => this.links.findPageByName(notionId) !== undefined);
    const { drafts, files } = this.parseSource(source, sourcePath);
    const newFiles = files.filter(file => !this.attachmentsByFile.has(file));
    for (const file of newFiles) await this.importAttachment(file);
    return newFiles.length === 0 ? drafts : this.parseSource(source, sourcePath).drafts;
  }

  async importAttachment(file: SourceFile): Promise<ResolvedAttachment | null> {
    const localFile = {
      path: createTransferPath(this.workspace),
      name: getBaseName(file.path),
      mime: '',
    };
    const imported = await runOrSkip(file.path, this.skippedFiles, async () => {
      await file.copyTo(localFile.path);
      return importMedia(this.workspace, localFile, { pageId: this.plan.rootPage.id });
    });
    if (imported) await this.batcher.addChanges([imported.change]);
    const attachment = imported && { type: imported.media.kind, mediaId: imported.media.id, fileName: localFile.name };
    this.attachmentsByFile.set(file, attachment);
    return attachment;
  }

  /** A file that is mentioned where no block can stand, such as in a table or a sentence, follows the note's text. */
  private parseSource(source: string, sourcePath: string): { drafts: BlockDraft[]; files: SourceFile[] } {
    const files = new Set<SourceFile>();
    const drafts = parseMarkdown(source, {
      resolveLink: (target, syntax) => {
        const page = this.links.findPage(target, syntax, sourcePath);
        const file = page ? undefined : this.links.findAttachment(target, syntax, sourcePath);
        if (file) files.add(file);
        return page ?? null;
      },
      resolveAttachment: (target, syntax) => {
        const file = this.links.findAttachment(target, syntax, sourcePath);
        if (file) files.add(file);
        return (file && this.attachmentsByFile.get(file)) ?? null;
      },
    });
    for (const file of files) {
      const attachment = this.attachmentsByFile.get(file);
      if (attachment && !drafts.some(draft => draft.mediaId === attachment.mediaId)) {
        drafts.push(buildAttachmentDraft(attachment));
      }
    }
    return { drafts, files: [...files] };
  }
}
