import { openAsBlob, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { listBlockLinks } from '../../src/domain/blocks/blockText';
import { buildColumnDraft } from '../../src/domain/databases/columns/columnDrafts';
import { UserFacingError } from '../../src/domain/errors';
import type { ImportPlan } from '../../src/domain/transfer/importTypes';
import { isContainerPage } from '../../src/domain/transfer/planPages';
import type { LocalFile } from '../../src/platform/files';
import { planImport } from '../../src/services/transfer/import/planImport';
import { runImport } from '../../src/services/transfer/import/runImport';
import { openTestWorkspace, type TestWorkspace } from '../../test/support/openTestWorkspace';
import { listAllRecords, readTable } from '../../test/support/transfer';

const USAGE = 'Usage: npm run import:inspect -- [--format spreadsheet|flashcards] FILE...';
const FORMATS = ['markdown', 'notion', 'spreadsheet', 'flashcards'] as const;

async function pickFile({ platform }: TestWorkspace, argument: string): Promise<LocalFile> {
  const filePath = path.resolve(process.env.INIT_CWD ?? '', argument);
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) throw new UserFacingError(`No file at ${filePath}`);
  await platform.files.writeBlob(filePath, (await openAsBlob(filePath)) as Blob);
  return { path: filePath, name: path.basename(filePath), mime: '' };
}

/** Nobody can answer the preview's questions here, so an ambiguous column among other files is reported and kept as text. */
function keepAmbiguousColumnsAsText(plan: ImportPlan): void {
  for (const { id, table } of plan.pages.filter(page => page !== plan.rootPage)) {
    if (!table) continue;
    plan.editedColumns[id] = table.columns.map(column => {
      if (!column.question) return column;
      plan.skippedFiles.push({ path: table.path, reason: `“${column.name}” stays text. ${column.question.prompt}` });
      return buildColumnDraft(column, 'text');
    });
  }
}

/** Imports into an empty notebook in memory, and describes the stored records. */
async function inspectImport(commandArguments: string[]): Promise<object> {
  const options = { format: { type: 'string', default: 'markdown' } } as const;
  const { values, positionals } = parseArgs({ args: commandArguments, options, allowPositionals: true });
  const format = FORMATS.find(name => name === values.format);
  if (!format || positionals.length === 0) throw new UserFacingError(USAGE);

  const workspace = await openTestWorkspace();
  const files = await Promise.all(positionals.map(argument => pickFile(workspace, argument)));
  const plan = await planImport(workspace, files, format);
  keepAmbiguousColumnsAsText(plan);
  const { skippedFiles } = await runImport(workspace, plan);

  const pages = await listAllRecords(workspace, 'page');
  const contentPageIds = new Set(plan.pages.filter(page => !isContainerPage(page)).map(page => page.id));
  const pageCount = pages.filter(page => contentPageIds.has(page.id)).length;
  const blocks = await listAllRecords(workspace, 'block');
  const links = blocks.flatMap(listBlockLinks);
  const databases = await Promise.all(
    plan.pages.flatMap(({ id, table }) => (table ? readTable(workspace, id, table.titleColumnName) : [])),
  );
  return {
    pageCount,
    containerPageCount: pages.length - pageCount,
    blockCount: blocks.length,
    linkCount: links.length,
    missingLinkCount: links.filter(link => link.pageId === null).length,
    rowCount: databases.flatMap(database => database.rows).length,
    flashcardCount: (await listAllRecords(workspace, 'flashcard')).length,
    attachmentCount: (await listAllRecords(workspace, 'media')).length,
    skippedFiles,
    databases,
  };
}

export async function printInspection(commandArguments: string[]): Promise<void> {
  try {
    console.log(JSON.stringify(await inspectImport(commandArguments), null, 2));
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
