import { range } from 'es-toolkit';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage, buildPageChanges, buildRecord, editBlockText, readBlockTexts } from '../../../test/support/records';
import { drainIndexQueue, searchTitles } from '../../../test/support/searchIndex';
import { waitUntil } from '../../../test/support/waitUntil';
import { createRecord, updateRecord, type RecordChange } from '../../domain/records/recordChanges';
import { readExtraction } from '../../storage/search/conceptRepository';
import { listQueuedPages } from '../../storage/search/indexQueue';
import { listBodyPassages } from '../../storage/search/passageRepository';
import { readIndexProgress, rebuildIndex } from './indexStatus';
import { searchPages } from './searchPages';
import { indexText } from './stages/indexText';
import { startSearch } from './startSearch';

let workspace: TestWorkspace;
let pageId: string;
let blockId: string;

function commitChanges(...changes: RecordChange[]) {
  return workspace.store.commitAction('test.seed', changes);
}

beforeEach(async () => {
  workspace = await openTestWorkspace();
  const page = await addPage(workspace, { title: 'Log' }, ['Maria Chen measured the stack pressure. #lab [[Anodes]]']);
  [pageId, blockId] = [page.pageId, String(page.blockIds[0])];
});

describe('text outside blocks', () => {
  beforeEach(() => drainIndexQueue(workspace, 'text'));

  it('finds a footnote, and points at its block', async () => {
    await commitChanges(createRecord('footnote', { blockId, text: 'Cost survey', sourceUrl: null }));

    expect(await searchPages(workspace, 'survey')).toMatchObject([{ blockId }]);
  });

  it('finds a transcript', async () => {
    await commitChanges(createRecord('recording', { pageId, durationSec: 3, transcript: 'We ship on Friday' }));

    expect(await searchTitles(workspace, 'friday')).toEqual(['Log']);
  });

  it('finds a highlight, with its page number', async () => {
    const highlight = { pageId, mediaId: blockId, pageNumber: 4, text: 'Garnet', color: 'amber', rectangles: [] };
    await commitChanges(createRecord('highlight', highlight));

    expect(await searchPages(workspace, 'garnet')).toMatchObject([{ pdfPageNumber: 4 }]);
  });

  describe('in a database', () => {
    let optionId: string;

    beforeEach(async () => {
      const row = createRecord('page', { title: 'Row', parentId: pageId });
      const status = createRecord('property', { databaseId: pageId, name: 'Status', type: 'select' });
      const owner = createRecord('property', { databaseId: pageId, name: 'Owner', type: 'text' });
      const option = createRecord('propertyOption', { propertyId: status.id, name: 'Blocked' });
      optionId = option.id;
      await commitChanges(
        row,
        status,
        owner,
        option,
        createRecord('rowValue', { rowPageId: row.id, propertyId: status.id, value: option.id }),
        createRecord('rowValue', { rowPageId: row.id, propertyId: owner.id, value: 'Priya' }),
      );
      await drainIndexQueue(workspace, 'text');
    });

    it.each([
      ['priya', 'Owner: Priya'],
      ['blocked', 'Status: Blocked'],
    ])('finds %s in a cell', async (query, snippet) => {
      expect(await searchPages(workspace, query)).toMatchObject([{ page: { title: 'Row' }, snippet }]);
    });

    it('finds a row by the new name of its option', async () => {
      await commitChanges(updateRecord('propertyOption', optionId, { name: 'Waiting' }));

      expect(await searchTitles(workspace, 'waiting')).toEqual(['Row']);
    });
  });
});

describe('the queue', () => {
  it('survives a restart', async () => {
    await workspace.close();

    expect(await searchTitles(await openTestWorkspace(workspace.platform), 'pressure')).toEqual(['Log']);
  });

  it('advances in the background', async () => {
    startSearch(workspace);
    await waitUntil(async () => (await readIndexProgress(workspace)).stage !== 'text');

    expect(await listBodyPassages(workspace.database, pageId, 5)).toHaveLength(1);
  });

  it('puts a fresh edit ahead of a backlog', async () => {
    await commitChanges(...range(150).flatMap(index => buildPageChanges({ title: `Imported ${index}` }).changes));
    jest.spyOn(workspace.store, 'getTime').mockReturnValue(workspace.store.getTime() + 1000);
    await editBlockText(workspace, blockId, 'garnet');

    expect(await searchTitles(workspace, 'garnet')).toEqual(['Log']);
    expect((await readIndexProgress(workspace)).stage).toBe('text');
  });

  it('keeps a page that changed after its slice listed it', async () => {
    const queuedPages = await listQueuedPages(workspace.database, 'text', 1);
    await editBlockText(workspace, blockId, 'garnet');
    await indexText(workspace, queuedPages);

    expect(await listQueuedPages(workspace.database, 'text', 1)).toMatchObject([{ pageId }]);
  });

  it('indexes a page that is longer than one slice', async () => {
    await addPage(
      workspace,
      { title: 'Book' },
      range(100).map(index => `marker${index} ${'word '.repeat(180)}`),
    );
    await drainIndexQueue(workspace, 'text');

    expect(await searchTitles(workspace, 'marker0 marker99')).toEqual(['Book']);
  });

  it('keeps the passages that an edit did not touch', async () => {
    await commitChanges(createRecord('block', { pageId, order: 9, type: 'h2', content: { text: 'Results' } }));
    await drainIndexQueue(workspace, 'text');
    const [, untouchedPassage] = await listBodyPassages(workspace.database, pageId, 5);

    await editBlockText(workspace, blockId, 'garnet');
    await drainIndexQueue(workspace, 'text');

    expect(await listBodyPassages(workspace.database, pageId, 5)).toMatchObject([{ text: 'garnet' }, untouchedPassage]);
  });

  it('erases all derived data of a purged page', async () => {
    await drainIndexQueue(workspace);
    await workspace.store.acknowledgeActions(workspace.queue.entries.getState().map(entry => entry.counter));
    const changes = [{ entity: 'page' as const, record: buildRecord('page', { id: pageId }), isPurged: true }];
    await workspace.store.applyPulledPage({ changes, cursor: 'cursor', clockOffsetMs: 0 });
    await drainIndexQueue(workspace);

    const tables = ['passages', 'indexed_pages', 'wiki_links', 'page_tags', 'vectors', 'concepts'];
    const rows = await Promise.all(tables.map(table => workspace.database.query(`SELECT * FROM ${table}`)));
    expect(rows.flat()).toEqual([]);
  });

  it('restores lost index rows in a rebuild', async () => {
    await drainIndexQueue(workspace, 'text');
    await workspace.database.query('DELETE FROM indexed_pages');

    await rebuildIndex(workspace);
    await drainIndexQueue(workspace, 'text');

    expect(await searchTitles(workspace, 'pressure')).toEqual(['Log']);
  });
});

describe('when the index cannot be written', () => {
  beforeEach(async () => {
    await drainIndexQueue(workspace, 'text');
    jest.spyOn(workspace.platform, 'logError').mockImplementation(() => {});
    await workspace.database.query(
      "CREATE TRIGGER fail_write BEFORE INSERT ON passages BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );
    await editBlockText(workspace, blockId, 'garnet');
  });

  it('still saves', async () => {
    expect(await readBlockTexts(workspace, pageId)).toEqual(['garnet']);
  });

  it('still answers from the existing index', async () => {
    expect(await searchTitles(workspace, 'log')).toEqual(['Log']);
  });
});

it('extracts entities, topics and keywords after a save', async () => {
  await drainIndexQueue(workspace);

  expect(await readExtraction(workspace.database, pageId)).toMatchObject({
    entities: expect.arrayContaining(['Maria Chen']),
    topics: ['stack pressure'],
    keywords: expect.arrayContaining(['pressure']),
    extractedAt: expect.any(String),
  });
});
