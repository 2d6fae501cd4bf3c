import { readColumnTexts } from '../../../test/support/databases';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage, editBlockText, readBlockTexts } from '../../../test/support/records';
import { listBlockLinks } from '../../domain/blocks/blockText';
import { formatCalendarDay } from '../../domain/dates/formatDates';
import { researchSample } from '../../domain/samples/researchSample';
import { tasksSample } from '../../domain/samples/tasksSample';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { listRootPages } from '../../storage/pages/pageTreeRepository';
import { queryRecords } from '../../storage/replica/recordQueries';
import { listSamplePages } from '../../storage/samples/sampleRepository';
import { addSampleWorkspace, removeSampleWorkspace } from './sampleWorkspace';

async function openSampleWorkspace() {
  const workspace = await openTestWorkspace();
  await addSampleWorkspace(workspace);
  return workspace;
}

it('has a task that is due today', async () => {
  const workspace = await openSampleWorkspace();

  expect(await readColumnTexts(workspace, tasksSample.rootPageId, 'Due')).toContain(
    formatCalendarDay(workspace.platform.getTime()),
  );
});

it('shows every block kind that needs neither a file nor AI', async () => {
  const { database } = await openSampleWorkspace();

  const rows = await database.query('SELECT DISTINCT type FROM blocks ORDER BY type');

  expect(rows.map(row => row.type).join(' ')).toBe(
    'bullet callout code divider embed h1 h2 h3 math numbered quote schedule table text todo toggle',
  );
});

it('links only to pages that it creates', async () => {
  const { database } = await openSampleWorkspace();
  const pageIds = (await listSamplePages(database)).map(page => page.id);

  const links = (await queryRecords(database, 'block', 'SELECT * FROM blocks')).flatMap(listBlockLinks);

  expect(links).not.toEqual([]);
  expect(links.filter(link => !pageIds.includes(String(link.pageId)))).toEqual([]);
});

it('adds nothing the second time', async () => {
  const workspace = await openSampleWorkspace();
  const queueEntries = workspace.queue.entries.getState();

  await addSampleWorkspace(workspace);

  expect(workspace.queue.entries.getState()).toEqual(queueEntries);
});

it('leaves only the pages that the user made when the samples are removed', async () => {
  const workspace = await openSampleWorkspace();
  await addPage(workspace, { title: 'My task', parentId: tasksSample.rootPageId });

  await removeSampleWorkspace(workspace);

  expect((await listRootPages(workspace.database)).map(page => page.title)).toEqual(['My task']);
});

it('keeps text that was typed into a sample when the samples are removed and added again', async () => {
  const workspace = await openSampleWorkspace();
  const samplePageCount = (await listSamplePages(workspace.database)).length;
  const [block] = await listPageBlocks(workspace.database, researchSample.rootPageId);
  await editBlockText(workspace, block.id, 'My own words');
  await removeSampleWorkspace(workspace);

  await addSampleWorkspace(workspace);

  expect(await listSamplePages(workspace.database)).toHaveLength(samplePageCount);
  expect(await readBlockTexts(workspace, researchSample.rootPageId)).toContain('My own words');
});
