import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { listBlockLinks } from '../../src/domain/blocks/blockText';
import { getCellValue } from '../../src/domain/databases/buildRow';
import { listSelectedOptions } from '../../src/domain/databases/options';
import { hasOptions, TITLE_PROPERTY } from '../../src/domain/databases/properties';
import { compareByOrder } from '../../src/domain/records/orderKeys';
import { entityNames } from '../../src/domain/records/recordDefaults';
import type { Block, EntityName, Page } from '../../src/domain/records/recordTypes';
import { joinPath } from '../../src/domain/transfer/archivePaths';
import type { ImportFormat } from '../../src/domain/transfer/importTypes';
import { formatBlocksAsMarkdown } from '../../src/services/pages/markdownPages';
import { planImport } from '../../src/services/transfer/import/planImport';
import { runImport } from '../../src/services/transfer/import/runImport';
import type { Workspace } from '../../src/services/workspace/Workspace';
import { listRows } from '../../src/storage/databases/rowRepository';
import { listProperties } from '../../src/storage/databases/schemaRepository';
import { listPageBlocks } from '../../src/storage/pages/blockRepository';
import { listLivePages, listRecordsInRange } from '../../src/storage/transfer/transferRepository';
import { openTestWorkspace } from './openTestWorkspace';

export type FileContent = string | Uint8Array;

export function buildZip(contentsByPath: Record<string, FileContent>, level: 0 | 6 = 6) {
  return zipSync(
    mapValues(contentsByPath, content => (typeof content === 'string' ? strToU8(content) : content)),
    { level },
  );
}

/** Imports one file into a new workspace. */
export async function importFile(name: string, content: FileContent, format: ImportFormat = 'markdown') {
  const workspace = await openTestWorkspace();
  const file = await workspace.platform.pickers.selectFile(name, '', content);
  return { workspace, ...(await runImport(workspace, await planImport(workspace, [file], format))) };
}

export function listAllRecords<Entity extends EntityName>({ database }: Workspace, entity: Entity) {
  return listRecordsInRange(database, entity, '', null);
}

/** Returns every record of the account by entity, tombstones included. */
export async function readAccountRecords(workspace: Workspace) {
  const entries = entityNames.map(async entity => [entity, await listAllRecords(workspace, entity)] as const);
  return Object.fromEntries(await Promise.all(entries));
}

/** Returns a database with the title as its first property, and with option names instead of ids. */
export async function readTable({ database }: Workspace, databaseId: string, titleName = TITLE_PROPERTY.name) {
  const storedProperties = await listProperties(database, databaseId);
  const rows = await listRows(database, { databaseId, properties: storedProperties });
  const properties = [{ ...TITLE_PROPERTY, name: titleName }, ...storedProperties];
  return {
    properties: properties.map(({ name, type }) => ({ name, type })),
    rows: rows.map(row =>
      properties.map(({ id, type, options }) => {
        const value = getCellValue(row, id);
        if (value === null || !hasOptions(type)) return value;
        const names = listSelectedOptions(value, options).map(option => option.name);
        return type === 'select' ? names[0] : names;
      }),
    ),
  };
}

/** Returns the live pages in tree order, keyed by their titles below the top page, such as `Folder/Note`. */
export async function readPagesByPath(workspace: Workspace) {
  const pages = (await listLivePages(workspace.database)).sort(compareByOrder);
  const pagesByPath: Record<string, Page & { blocks: Block[]; markdown: string; linkedIds: (string | null)[] }> = {};
  async function addPage(page: Page, path: string) {
    const blocks = await listPageBlocks(workspace.database, page.id);
    const linkedIds = blocks.flatMap(listBlockLinks).map(link => link.pageId);
    pagesByPath[path] = { ...page, blocks, linkedIds, markdown: await formatBlocksAsMarkdown(workspace, blocks) };
    for (const child of pages.filter(({ parentId }) => parentId === page.id))
      await addPage(child, joinPath(path, child.title));
  }
  for (const page of pages.filter(({ parentId }) => parentId === null)) await addPage(page, '');
  return pagesByPath;
}

export async function importZip(contentsByPath: Record<string, FileContent>) {
  const result = await importFile('Vault.zip', buildZip(contentsByPath));
  return { ...result, pages: await readPagesByPath(result.workspace) };
}
