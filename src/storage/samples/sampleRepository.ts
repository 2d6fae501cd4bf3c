import type { Page } from '../../domain/records/recordTypes';
import type { SqlDatabase } from '../../platform/storage';
import { queryRecords } from '../replica/recordQueries';

/** Returns the sample pages outside the trash. */
export function listSamplePages(database: SqlDatabase): Promise<Page[]> {
  return queryRecords(database, 'page', 'SELECT * FROM live_pages WHERE is_sample = 1');
}
