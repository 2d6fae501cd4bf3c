import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { compact, sortBy, uniq } from 'es-toolkit';
import { getTextSortKey } from '../../../domain/databases/buildRow';
import { UserFacingError } from '../../../domain/errors';
import { getFileExtension, removeFileExtension } from '../../../domain/media/fileNames';
import { getBaseName } from '../../../domain/transfer/archivePaths';
import { MANIFEST_PATH } from '../../../domain/transfer/backupFormat';
import { decodeText } from '../../../domain/transfer/decodeText';
import { EXPORT_MARKER_PATH } from '../../../domain/transfer/exportNames';
import { findHiddenRoot, getFileKind } from '../../../domain/transfer/fileKinds';
import type {
  ImportFormat,
  ImportPlan,
  ScannedDeck,
  ScannedNote,
  ScannedTable,
  SkippedFile,
  SourceFile,
} from '../../../domain/transfer/importTypes';
import { isLogseqGraph } from '../../../domain/transfer/notes/logseq';
import { getViewCsvPath, removeNotionId } from '../../../domain/transfer/notes/notion';
import type { ParsedNote } from '../../../domain/transfer/notes/parseNote';
import { flattenPages, planPages } from '../../../domain/transfer/planPages';
import { scanTextFile, type ScanOptions } from '../../../domain/transfer/scanTextFile';
import type { LocalFile } from '../../../platform/files';
import type { Workspace } from '../../workspace/Workspace';
import { BufferedFile } from '../BufferedFile';
import { createTransferPath, processInSlices, runOrSkip, type TransferContext } from '../TransferContext';
import { listSourceFiles } from './listSourceFiles';

interface ScannedContent {
  notes: ScannedNote[];
  tables: ScannedTable[];
  decks: ScannedDeck[];
  attachments: SourceFile[];
}

const NOTION_ARCHIVE_PATTERN = /Export(?:Block)?-[\da-f]{8}-/;

/** Returns the files that hold content, in page order. Notion's CSV of a view is a subset of its `_all.csv`. */
function selectContentFiles(files: readonly SourceFile[], skippedFiles: SkippedFile[]): SourceFile[] {
  const paths = files.map(file => file.path);
  for (const path of uniq(compact(paths.map(findHiddenRoot)))) {
    if (path !== EXPORT_MARKER_PATH) skippedFiles.push({ path, reason: 'Hidden files and app settings aren’t notes.' });
  }
  const viewCsvPaths = new Set(paths.filter(path => getViewCsvPath(path) !== path).map(getViewCsvPath));
  const contentFiles = files.filter(({ path }) => !findHiddenRoot(path) && !viewCsvPaths.has(path));
  if (paths.includes(EXPORT_MARKER_PATH)) return contentFiles;
  const keyedFiles = contentFiles.map(file => ({ file, sortKey: getTextSortKey(file.path) }));
  return sortBy(keyedFiles, ['sortKey']).map(({ file }) => file);
}

/** Moves the body of `note` to `bodyFile`, so that memory stays bounded and no file is unpacked or parsed twice. */
function spoolNote(bodyFile: BufferedFile, path: string, { markdown, ...fields }: ParsedNote): ScannedNote {
  const range = bodyFile.addChunk(utf8fromStringLoose(markdown));
  return { ...fields, path, readMarkdown: async () => utf8toStringLoose(await bodyFile.readRange(range)) };
}

async function scanFiles(
  workspace: Workspace,
  files: readonly SourceFile[],
  options: ScanOptions,
  skippedFiles: SkippedFile[],
  context: TransferContext,
): Promise<ScannedContent> {
  const content: ScannedContent = { notes: [], tables: [], decks: [], attachments: [] };
  const bodyFile = new BufferedFile(workspace.platform.files, createTransferPath(workspace));

  async function scanFile(file: SourceFile): Promise<void> {
    const kind = getFileKind(file);
    if (kind === 'attachment') return void content.attachments.push(file);
    const scannedFile = scanTextFile(file.path, kind, decodeText(await file.readBytes()), options);
    if ('note' in scannedFile) content.notes.push(spoolNote(bodyFile, file.path, scannedFile.note));
    else if ('table' in scannedFile) content.tables.push(scannedFile.table);
    else content.decks.push(scannedFile.deck);
  }

  await processInSlices(context, 'Reading files', files, async file => {
    await runOrSkip(file.path, skippedFiles, () => scanFile(file));
    await bodyFile.flushIfFull();
  });
  await bodyFile.flush();
  for (const { path, omissions } of content.decks)
    skippedFiles.push(...omissions.map(reason => ({ path, reason, isPartial: true })));
  return content;
}

function getImportTitle([firstFile, ...otherFiles]: readonly LocalFile[]): string {
  if (firstFile && NOTION_ARCHIVE_PATTERN.test(firstFile.name)) return 'Notion';
  return firstFile && otherFiles.length === 0 ? removeNotionId(removeFileExtension(firstFile.name)) : 'Imported files';
}

function describeEmptyImport(pickedFiles: readonly LocalFile[], skippedFiles: readonly SkippedFile[]): string {
  const skippedFile = skippedFiles.at(-1);
  if (!skippedFile) return 'This zip is empty.';
  if (pickedFiles.length === 1 && pickedFiles[0]?.name === skippedFile.path) return skippedFile.reason;
  return `Nothing here can be imported. “${getBaseName(skippedFile.path)}”: ${skippedFile.reason}`;
}

/** Reads `pickedFiles` and returns what an import would create. It writes no record. */
export async function planImport(
  workspace: Workspace,
  pickedFiles: readonly LocalFile[],
  format: ImportFormat,
  context: TransferContext = {},
): Promise<ImportPlan> {
  const skippedFiles: SkippedFile[] = [];
  const files = await listSourceFiles(workspace, pickedFiles, skippedFiles, context.signal);
  const paths = files.map(file => file.path);
  if (paths.includes(MANIFEST_PATH)) throw new UserFacingError('This is a Sheaf backup. Choose “Restore a backup”.');

  const options: ScanOptions = {
    format,
    dialect: isLogseqGraph(paths) ? 'logseq' : 'markdown',
    hasNotes: paths.some(path => getFileExtension(path) === 'md'),
    isSheafExport: paths.includes(EXPORT_MARKER_PATH),
  };
  const contentFiles = selectContentFiles(files, skippedFiles);
  const { notes, tables, decks, attachments } = await scanFiles(
    workspace,
    contentFiles,
    options,
    skippedFiles,
    context,
  );
  if ([notes, tables, decks, attachments].every(items => items.length === 0)) {
    throw new UserFacingError(describeEmptyImport(pickedFiles, skippedFiles));
  }

  const containerPage = planPages(getImportTitle(pickedFiles), notes, tables);
  // A single note or table is itself the import's page.
  const rootPage = (files.length === 1 && containerPage.children[0]) || containerPage;
  return { rootPage, pages: flattenPages(rootPage), decks, attachments, skippedFiles, editedColumns: {} };
}
