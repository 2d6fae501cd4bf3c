import { getPageTitle } from '../../domain/pages/pageText';
import type { Block, OutlineEdit, Page } from '../../domain/records/recordTypes';
import { readOutline } from '../../domain/writing/outline';
import type { Project } from '../../domain/writing/project';
import type { SqlDatabase, SqlRow } from '../../platform/storage';
import { decodeRecord, queryRecords } from '../replica/recordQueries';

/** A project whose page is in the trash is left out, and returns when the page is restored. */
const LIVE_PROJECTS_SQL = `SELECT writing_projects.*, live_pages.title AS page_title
  FROM writing_projects CROSS JOIN live_pages ON live_pages.id = writing_projects.page_id
  WHERE writing_projects.deleted_at IS NULL`;

function decodeProject(row: SqlRow): Project {
  const record = decodeRecord('writingProject', row);
  const title = getPageTitle({ title: String(row.page_title) });
  return { ...record, pageId: String(row.page_id), title, chapters: readOutline(record) };
}

/** Returns the most recently changed project first. */
export async function listProjects(database: SqlDatabase): Promise<Project[]> {
  return (await database.query(`${LIVE_PROJECTS_SQL} ORDER BY writing_projects.updated_at DESC`)).map(decodeProject);
}

export async function findProject(database: SqlDatabase, projectId: string): Promise<Project | null> {
  const [row] = await database.query(`${LIVE_PROJECTS_SQL} AND writing_projects.id = ?`, [projectId]);
  return row ? decodeProject(row) : null;
}

/** Returns the pages with `pageIds` that are outside the trash, in that order. */
export function findLivePages(database: SqlDatabase, pageIds: readonly string[]): Promise<Page[]> {
  return queryRecords(
    database,
    'page',
    'SELECT live_pages.* FROM json_each(?) AS ids CROSS JOIN live_pages ON live_pages.id = ids.value ORDER BY ids.key',
    [JSON.stringify(pageIds)],
  );
}

/** Returns the pages of the written chapters that are outside the trash, in outline order. */
export function listChapterPages(database: SqlDatabase, { chapters }: Pick<Project, 'chapters'>): Promise<Page[]> {
  const chapterIds = chapters.map(({ id }) => id);
  return findLivePages(database, chapterIds);
}

/** Returns the blocks of all written chapters, in no order. */
export function listChapterBlocks(database: SqlDatabase, { chapterPageIds }: Project): Promise<Block[]> {
  const sql = 'SELECT * FROM blocks WHERE page_id IN (SELECT value FROM json_each(?)) AND deleted_at IS NULL';
  return queryRecords(database, 'block', sql, [JSON.stringify(chapterPageIds)]);
}

/** Returns the keys of the completed steps of all the project's jobs. */
export async function listProjectStepKeys(database: SqlDatabase, { pageId }: Project): Promise<string[]> {
  const rows = await database.query<{ stepKey: string }>(
    `SELECT step_key AS stepKey FROM jobs CROSS JOIN job_checkpoints ON job_checkpoints.job_id = jobs.id
     WHERE jobs.page_id = ?`,
    [pageId],
  );
  return rows.map(({ stepKey }) => stepKey);
}

export function listOutlineEdits(database: SqlDatabase, { pageId }: Project): Promise<OutlineEdit[]> {
  const sql = 'SELECT * FROM outline_edits WHERE page_id = ? AND deleted_at IS NULL ORDER BY updated_at, id';
  return queryRecords(database, 'outlineEdit', sql, [pageId]);
}
