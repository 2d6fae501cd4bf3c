import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { getViewName } from '../../../domain/databases/views/viewSettings';
import { getPageTitle } from '../../../domain/pages/pageText';
import type { DatabaseView } from '../../../domain/records/recordTypes';
import { formatCsv } from '../../../domain/transfer/tables/formatCsv';
import { findRecord } from '../../../storage/replica/recordQueries';
import { readViewRows } from '../../databases/rows';
import type { Workspace } from '../../workspace/Workspace';
import { buildExportFile } from './exportFiles';

/** Opens the share sheet with the rows and properties that `view` shows, in its order. */
export async function shareViewAsCsv(workspace: Workspace, view: DatabaseView): Promise<void> {
  const { files, shareSheet } = workspace.platform;
  const page = await findRecord(workspace.database, 'page', view.databaseId);
  const { properties, rows } = await readViewRows(workspace, view);
  const name = `${getPageTitle(page ?? { title: '' })} - ${getViewName(view)}.csv`;
  const file = buildExportFile(workspace, name, 'text/csv');
  await files.writeBytes(file.path, utf8fromStringLoose(formatCsv(properties, rows)));
  await shareSheet.shareFile(file);
  await files.deletePath(file.path);
}
