import type { ReferenceSyntax } from '../../markdown/resolveReferences';
import { decodePercentEscapes } from '../archivePaths';
import type { ImportPlan, PlannedPage, SourceFile } from '../importTypes';
import { PathIndex } from '../PathIndex';
import { findNotionId } from './notion';

const NOTE_EXTENSION_PATTERN = /\.(?:md|markdown|txt)$/i;

function getTargetPath(target: string, syntax: ReferenceSyntax): string {
  return syntax === 'wiki' ? target : decodePercentEscapes(target.replace(/#.*/, ''));
}

/** Finds the page or attachment of an import that a link refers to. */
export class LinkIndex {
  private readonly pagePaths = new PathIndex<PlannedPage>();
  private readonly attachmentPaths = new PathIndex<SourceFile>();
  /** Keyed by lower-case title, alias and Notion id. */
  private readonly pagesByName = new Map<string, PlannedPage>();

  constructor({ pages, attachments }: ImportPlan) {
    for (const file of attachments) this.attachmentPaths.addPath(file.path, file);
    for (const page of pages) {
      if (page.note) this.addPage(page, page.note.path, page.note.aliases);
      if (page.table) this.addPage(page, page.table.path, []);
    }
  }

  findPage(target: string, syntax: ReferenceSyntax, sourcePath: string): PlannedPage | undefined {
    const path = getTargetPath(target, syntax);
    return (
      this.pagePaths.findNearest(path.replace(NOTE_EXTENSION_PATTERN, ''), sourcePath) ??
      this.findPageByName(findNotionId(path) ?? path)
    );
  }

  findPageByName(name: string): PlannedPage | undefined {
    return this.pagesByName.get(name.toLowerCase());
  }

  findAttachment(target: string, syntax: ReferenceSyntax, sourcePath: string): SourceFile | undefined {
    return this.attachmentPaths.findNearest(getTargetPath(target, syntax), sourcePath);
  }

  private addPage(page: PlannedPage, path: string, aliases: readonly string[]): void {
    this.pagePaths.addPath(path.replace(NOTE_EXTENSION_PATTERN, ''), page);
    for (const name of [page.title, findNotionId(path), ...aliases]) {
      if (name && !this.findPageByName(name)) this.pagesByName.set(name.toLowerCase(), page);
    }
  }
}
