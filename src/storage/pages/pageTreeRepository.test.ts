import fc from 'fast-check';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { buildRecord } from '../../../test/support/records';
import type { Page } from '../../domain/records/recordTypes';
import type { SqlDatabase } from '../../platform/storage';
import { buildDeleteStatements, buildUpsertStatements } from '../replica/recordStatements';
import { listRootPages } from './pageTreeRepository';

type PagesById = Map<string, Page>;

const pageIds = fc.constantFrom(...'abcdef');
const writes = fc.array(
  fc.record({
    id: pageIds,
    parentId: fc.option(pageIds),
    state: fc.constantFrom('live', 'live', 'live', 'trashed', 'erased'),
  }),
  { minLength: 20 },
);

/** Returns the stored ancestors of `page`, which include `page` itself when it is in a cycle. */
function listAncestors(pages: PagesById, page: Page) {
  const ancestors: Page[] = [];
  let parent = pages.get(page.parentId ?? '');
  while (parent && !ancestors.includes(parent)) {
    ancestors.push(parent);
    parent = pages.get(parent.parentId ?? '');
  }
  return ancestors;
}

function isTrashed(pages: PagesById, page: Page) {
  return [page, ...listAncestors(pages, page)].some(({ deletedAt }) => deletedAt !== null);
}

function isRoot(pages: PagesById, page: Page) {
  const ancestors = listAncestors(pages, page);
  return ancestors.length === 0 || ancestors.includes(page);
}

function listSortedIds(rows: readonly { id: string }[]) {
  return rows.map(({ id }) => id).sort();
}

async function assertAfterEachWrite(checkDatabase: (database: SqlDatabase, pages: PagesById) => Promise<void>) {
  const { database } = await openTestWorkspace();
  const property = fc.asyncProperty(writes, async generatedWrites => {
    const pages: PagesById = new Map();
    await database.executeBatch([{ sql: 'DELETE FROM pages' }]);
    for (const { id, parentId, state } of generatedWrites) {
      if (state === 'erased') {
        pages.delete(id);
        await database.executeBatch(buildDeleteStatements([{ entity: 'page', record: buildRecord('page', { id }) }]));
      } else {
        const page = buildRecord('page', {
          id,
          parentId,
          deletedAt: state === 'trashed' ? '2027-01-01T00:00:00.000Z' : null,
        });
        pages.set(id, page);
        await database.executeBatch(buildUpsertStatements([{ entity: 'page', record: page }]));
      }
      await checkDatabase(database, pages);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
}

it('keeps trashed_page_ids equal to the tombstones and their descendants', () =>
  assertAfterEachWrite(async (database, pages) => {
    const expectedPages = [...pages.values()].filter(page => isTrashed(pages, page));

    const rows = await database.query<{ id: string }>('SELECT id FROM trashed_page_ids');

    expect(listSortedIds(rows)).toEqual(listSortedIds(expectedPages));
  }));

it('lists each live page without a stored parent, and each live page in a cycle, as a root', () =>
  assertAfterEachWrite(async (database, pages) => {
    const expectedPages = [...pages.values()].filter(page => isRoot(pages, page) && !isTrashed(pages, page));

    expect(listSortedIds(await listRootPages(database))).toEqual(listSortedIds(expectedPages));
  }));
