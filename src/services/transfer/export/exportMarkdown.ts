import { readString } from '../../../domain/blocks/blockContent';
import type { BlockFields } from '../../../domain/blocks/blockDrafts';
import { TITLE_PROPERTY } from '../../../domain/databases/properties';
import { formatCalendarDay } from '../../../domain/dates/formatDates';
import { UserFacingError } from '../../../domain/errors';
import { getFileExtension } from '../../../domain/media/fileNames';
import { getMediaKind } from '../../../domain/media/mediaTypes';
import { getPageTitle } from '../../../domain/pages/pageText';
import type { Page } from '../../../domain/records/recordTypes';
import { countSegments, getBaseName } from '../../../domain/transfer/archivePaths';
import { ATTACHMENT_DIRECTORY, createNameAllocator, EXPORT_MARKER_PATH } from '../../../domain/transfer/exportNames';
import type { SkippedFile } from '../../../domain/transfer/importTypes';
import { EXACT_TITLE_KEY, formatFrontMatter } from '../../../domain/transfer/notes/frontMatter';
import { isPageFieldKey } from '../../../domain/transfer/notes/parseNote';
import { planExportPaths, type ExportedPage } from '../../../domain/transfer/planExportPaths';
import { formatCsv, getExportedValue } from '../../../domain/transfer/tables/formatCsv';
import { listRows } from '../../../storage/databases/rowRepository';
import { listProperties } from '../../../storage/databases/schemaRepository';
import { listSubtreePages } from '../../../storage/pages/pageRepository';
import { findRecords } from '../../../storage/replica/recordQueries';
import { listLivePages } from '../../../storage/transfer/transferRepository';
import { formatBlocksAsMarkdown } from '../../pages/markdownPages';
import type { Workspace } from '../../workspace/Workspace';
import { processInSlices, type TransferContext } from '../TransferContext';
import { ZipWriter } from '../zip/ZipWriter';
import { buildExportFile, findExportedMedia, type ExportReport } from './exportFiles';
import { listExportedBlocks } from './listExportedBlocks';

/** A null `pageId` stands for the whole notebook. */
export interface ExportScope {
  pageId: string | null;
  includesSubPages: boolean;
}

type FrontMatterEntry = [name: string, value: unknown];

class MarkdownArchive {
  readonly skippedFiles: SkippedFile[] = [];
  /** Null marks media whose file is out of reach. */
  readonly attachmentPathsById = new Map<string, string | null>();
  readonly pagesById: Map<string, ExportedPage>;
  private readonly allocateName = createNameAllocator();
  /** The cells of the rows whose database is written and whose own page is not yet. */
  private readonly pendingCellsByRowId = new Map<string, FrontMatterEntry[]>();

  constructor(
    private readonly workspace: Workspace,
    private readonly zip: ZipWriter,
    pages: readonly Page[],
  ) {
    this.pagesById = planExportPaths(pages, this.allocateName);
  }

  async addPage({ page, stem }: ExportedPage, signal?: AbortSignal): Promise<void> {
    const blocks = await listExportedBlocks(this.workspace, page.id);
    for (const block of blocks) await this.addAttachment(block, signal);
    const body = await formatBlocksAsMarkdown(this.workspace, blocks, {
      getLinkTarget: pageId => {
        const target = this.pagesById.get(pageId);
        return target && getBaseName(target.stem);
      },
      getAttachmentPath: ({ mediaId }) => {
        const path = this.attachmentPathsById.get(mediaId ?? '');
        return path && '../'.repeat(countSegments(stem) - 1) + path;
      },
    });
    await this.zip.addText(`${stem}.md`, `${formatFrontMatter(this.takeFrontMatter(page, stem))}${body}\n`);
    if (page.isDatabase) await this.addTable(page.id, stem);
  }

  private takeFrontMatter({ id, title, tags, aliases }: Page, stem: string): FrontMatterEntry[] {
    const entries = this.pendingCellsByRowId.get(id) ?? [];
    this.pendingCellsByRowId.delete(id);
    if (tags.length > 0) entries.push(['tags', tags]);
    if (aliases.length > 0) entries.push(['aliases', aliases]);
    if (title !== getBaseName(stem)) entries.push([EXACT_TITLE_KEY, title]);
    return entries;
  }

  private async addTable(databaseId: string, stem: string): Promise<void> {
    const properties = await listProperties(this.workspace.database, databaseId);
    const rows = await listRows(this.workspace.database, { databaseId, properties });
    // A row without any text would be a blank line, which readers skip.
    const titledRows = rows.map(row => ({ ...row, values: { ...row.values, [TITLE_PROPERTY.id]: getPageTitle(row) } }));
    await this.zip.addText(`${stem}.csv`, formatCsv([TITLE_PROPERTY, ...properties], titledRows));

    const frontMatterProperties = properties.filter(({ name }) => !isPageFieldKey(name));
    for (const row of rows) {
      const cells = frontMatterProperties.map((property): FrontMatterEntry => [
        property.name,
        getExportedValue(row, property),
      ]);
      this.pendingCellsByRowId.set(
        row.id,
        cells.filter(([, value]) => value !== ''),
      );
    }
  }

  private async addAttachment({ mediaId, content }: BlockFields, signal?: AbortSignal): Promise<void> {
    if (!mediaId || this.attachmentPathsById.has(mediaId)) return;
    const file = await findExportedMedia(this.workspace, mediaId, readString(content, 'fileName'), this.skippedFiles);
    if (!file) return void this.attachmentPathsById.set(mediaId, null);
    const hasMediaExtension = getMediaKind({ name: file.name, mime: '' }) !== null;
    const name = this.allocateName(hasMediaExtension ? file.name : `${file.name}.${getFileExtension(file.path)}`);
    this.attachmentPathsById.set(mediaId, `${ATTACHMENT_DIRECTORY}/${name}`);
    await this.zip.addFile(`${ATTACHMENT_DIRECTORY}/${name}`, file.path, signal);
  }
}

function listScopePages({ database }: Workspace, { pageId, includesSubPages }: ExportScope): Promise<Page[]> {
  if (pageId === null) return listLivePages(database);
  return includesSubPages ? listSubtreePages(database, pageId) : findRecords(database, 'page', [pageId]);
}

/** Writes a zip that Obsidian opens as a vault: a note for each page, a CSV for each database, and the attachments. */
export async function exportMarkdown(
  workspace: Workspace,
  scope: ExportScope,
  context: TransferContext = {},
): Promise<ExportReport> {
  const pages = await listScopePages(workspace, scope);
  if (pages.length === 0) throw new UserFacingError('There are no pages to export yet.');
  const topPage = pages.find(page => page.id === scope.pageId);
  const title = topPage ? getPageTitle(topPage) : `Sheaf notes ${formatCalendarDay(workspace.platform.getTime())}`;
  const file = buildExportFile(workspace, `${title}.zip`, 'application/zip');

  const zip = new ZipWriter(workspace.platform.files, file.path);
  const archive = new MarkdownArchive(workspace, zip, pages);
  await zip.addText(EXPORT_MARKER_PATH, '');
  await processInSlices(context, 'Writing pages', [...archive.pagesById.values()], page =>
    archive.addPage(page, context.signal),
  );
  await zip.close();

  const counts = {
    page: pages.length,
    database: pages.filter(page => page.isDatabase).length,
    attachment: [...archive.attachmentPathsById.values()].filter(Boolean).length,
  };
  return { file, counts, skippedFiles: archive.skippedFiles };
}
