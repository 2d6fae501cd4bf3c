import { addDatabase } from '../../../test/support/databases';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage, editBlockText } from '../../../test/support/records';
import { buildLinkBlock, drainIndexQueue } from '../../../test/support/searchIndex';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { trashPage } from '../pages/trash';
import { readBacklinks } from '../search/readBacklinks';
import { appendPageLink, createMissingPage } from './closeGaps';
import { readKnowledgeGaps } from './readKnowledgeGaps';

let workspace: TestWorkspace;

async function readGaps() {
  await drainIndexQueue(workspace);
  return readKnowledgeGaps(workspace);
}

beforeEach(async () => {
  workspace = await openTestWorkspace();
});

describe('a concept on three pages', () => {
  let mondayId: string;

  beforeEach(async () => {
    mondayId = (await addPage(workspace, { title: 'Monday' }, ['We raised the stack pressure.'])).pageId;
    await addPage(workspace, { title: 'Tuesday' }, ['The stack pressure is too low.']);
    await addPage(workspace, { title: 'Friday' }, ['We compared the stack pressures.']);
  });

  it('is a gap', async () => {
    expect((await readGaps()).concepts).toEqual([{ title: 'Stack pressure', pageCount: 3 }]);
  });

  it('is no gap once it has a page', async () => {
    await createMissingPage(workspace, 'Stack Pressure');

    expect((await readGaps()).concepts).toEqual([]);
  });

  it.each(['Stack pressure limits', 'Stack pressure-driven cracks'])('is no gap beside the page "%s"', async title => {
    await addPage(workspace, { title });

    expect((await readGaps()).concepts).toEqual([]);
  });

  it('counts a page once when two of its passages mention it', async () => {
    await addPage(workspace, { title: 'Sunday' }, [
      'We raised the stack pressure.',
      { type: 'todo', content: { text: 'Measure the stack pressure.' } },
    ]);

    expect((await readGaps()).concepts).toEqual([{ title: 'Stack pressure', pageCount: 4 }]);
  });

  it('is no gap after a mention is edited away', async () => {
    await drainIndexQueue(workspace);
    const [block] = await listPageBlocks(workspace.database, mondayId);

    await editBlockText(workspace, block.id, 'We took the day off.');

    expect((await readGaps()).concepts).toEqual([]);
  });

  it('is no gap when one of the pages is trashed', async () => {
    await trashPage(workspace, mondayId);

    expect((await readGaps()).concepts).toEqual([]);
  });
});

it('does not offer an option of a database as a concept', async () => {
  await addDatabase(workspace, { Owner: 'select' }, [
    ['A', 'Maria Chen'],
    ['B', 'Maria Chen'],
    ['C', 'Maria Chen'],
  ]);

  expect((await readGaps()).concepts).toEqual([]);
});

describe('a missing link target', () => {
  beforeEach(async () => {
    await addPage(workspace, { title: 'A' }, ['See [[Garnet]]']);
    await addPage(workspace, { title: 'B' }, ['See [[garnet|this]]']);
    await drainIndexQueue(workspace, 'text');
  });

  it('is listed once for all its spellings', async () => {
    expect((await readGaps()).missingTargets).toEqual([{ title: 'Garnet', pageCount: 2 }]);
  });

  it('gets a backlink from each page when it is created', async () => {
    const pageId = await createMissingPage(workspace, 'Garnet');

    expect((await readBacklinks(workspace, pageId, 10)).pageCount).toBe(2);
  });
});

describe('two similar pages', () => {
  let [carsId, trucksId] = ['', ''];

  beforeEach(async () => {
    carsId = (await addPage(workspace, { title: 'Cars' }, ['Sedans and engines at the dealer.'])).pageId;
    trucksId = (await addPage(workspace, { title: 'Trucks' }, ['Diesel vehicles and vans.'])).pageId;
  });

  it('are listed as one unlinked pair', async () => {
    expect((await readGaps()).unlinkedPairs).toHaveLength(1);
  });

  it('are not suggested again as isolated pages', async () => {
    expect((await readGaps()).isolatedPages).toEqual([]);
  });

  it('are no gap once they are linked', async () => {
    await appendPageLink(workspace, carsId, { id: trucksId, title: 'Trucks' });

    expect(await readGaps()).toMatchObject({ unlinkedPairs: [], isolatedPages: [] });
  });
});

it('lists an unlinked note as isolated, but not linked pages or database rows', async () => {
  const target = await addPage(workspace, { title: 'Target' }, ['Text']);
  await addPage(workspace, { title: 'Source' }, [buildLinkBlock({ Target: target.pageId })]);
  const tasks = await addPage(workspace, { title: 'Tasks', isDatabase: true });
  await addPage(workspace, { title: 'Row', parentId: tasks.pageId }, ['Text']);
  await addPage(workspace, { title: 'Unlinked' }, ['Text']);

  expect((await readGaps()).isolatedPages).toMatchObject([{ page: { title: 'Unlinked' } }]);
});
