import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { getCellValue } from '../../src/domain/databases/buildRow';
import { listSelectedOptions } from '../../src/domain/databases/options';
import { hasOptions, TITLE_PROPERTY } from '../../src/domain/databases/properties';
import { entityNames } from '../../src/domain/records/recordDefaults';
import type { EntityName } from '../../src/domain/records/recordTypes';
import type { ImportFormat } from '../../src/domain/transfer/importTypes';
import { planImport } from '../../src/services/transfer/import/planImport';
import { runImport } from '../../src/services/transfer/import/runImport';
import type { Workspace } from '../../src/services/workspace/Workspace';
import { listRows } from '../../src/storage/databases/rowRepository';
import { listProperties } from '../../src/storage/databases/schemaRepository';
import { listRecordsInRange } from '../../src/storage/transfer/transferRepository';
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
