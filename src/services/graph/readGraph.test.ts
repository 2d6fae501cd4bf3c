import { range } from 'es-toolkit';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage, buildPageChanges, editBlockText } from '../../../test/support/records';
import { buildLinkBlock, drainIndexQueue } from '../../../test/support/searchIndex';
import { trashPage } from '../pages/trash';
import { INITIAL_NODE_COUNT, readGraph, type GraphRequest } from './readGraph';

let workspace: TestWorkspace;
let cars: Awaited<ReturnType<typeof addPage>>;
let poemsId: string;

/** Returns the sorted titles, and each edge as "kind title title". */
async function describeGraph(request: Partial<GraphRequest> = {}) {
  await drainIndexQueue(workspace, 'similarity');
  const graph = await readGraph(workspace, { kinds: ['wiki', 'semantic'], tag: null, expandedPageIds: [], ...request });
  const getTitle = (pageId: string) => graph.nodes.find(node => node.id === pageId)?.title;
  return {
    titles: graph.nodes.map(node => node.title).sort(),
    edges: graph.edges.map(edge => [edge.kind, ...[edge.fromPageId, edge.toPageId].map(getTitle).sort()].join(' ')),
  };
}

beforeEach(async () => {
  workspace = await openTestWorkspace();
  cars = await addPage(workspace, { title: 'Cars', tags: ['auto/used'] }, ['Sedans and engines at the dealer.']);
  await addPage(workspace, { title: 'Trucks', tags: ['auto'], parentId: cars.pageId }, ['Diesel vehicles and vans.']);
  const poemBlocks = ['Sonnets rhyme in lyric verse.', buildLinkBlock({ X: cars.pageId })];
  poemsId = (await addPage(workspace, { title: 'Poems' }, poemBlocks)).pageId;
});

it('joins linked pages and similar pages', async () => {
  expect((await describeGraph()).edges).toEqual(['wiki Cars Poems', 'semantic Cars Trucks']);
});

it('shows only the requested kinds of edge', async () => {
  expect((await describeGraph({ kinds: ['semantic'] })).edges).toEqual(['semantic Cars Trucks']);
});

it('shows only the pages under a tag', async () => {
  expect((await describeGraph({ tag: 'auto' })).titles).toEqual(['Cars', 'Trucks']);
});

it('shows the neighbourhood of a page', async () => {
  expect((await describeGraph({ focusPageId: poemsId })).titles).toEqual(['Cars', 'Poems']);
});

it('adds the neighbours of an expanded page', async () => {
  const { titles } = await describeGraph({ focusPageId: poemsId, expandedPageIds: [cars.pageId] });

  expect(titles).toEqual(['Cars', 'Poems', 'Trucks']);
});

it('leaves out a trashed page and its children', async () => {
  await trashPage(workspace, cars.pageId);

  expect(await describeGraph()).toEqual({ titles: ['Poems'], edges: [] });
});

it('removes a semantic edge when a page changes its subject', async () => {
  const { blockIds } = await addPage(workspace, { title: '2027' }, ['A car and a truck.']);
  await drainIndexQueue(workspace, 'similarity');
  await editBlockText(workspace, String(blockIds[0]), 'Bake the bread.');

  expect((await describeGraph({ kinds: ['semantic'] })).edges).toEqual(['semantic Cars Trucks']);
});

it('starts a large notebook with its best-connected pages', async () => {
  const linkingPages = range(INITIAL_NODE_COUNT).map(() => buildPageChanges({}, [buildLinkBlock({ X: poemsId })]));
  await workspace.store.commitAction(
    'test.seed',
    linkingPages.flatMap(page => page.changes),
  );
  await addPage(workspace, { title: 'Unlinked' });

  const { titles } = await describeGraph();

  expect(titles).toHaveLength(INITIAL_NODE_COUNT);
  expect(titles.filter(Boolean)).toEqual(['Cars', 'Poems']);
});

it('has no neighbourhood for a trashed page', async () => {
  await trashPage(workspace, poemsId);

  expect((await describeGraph({ focusPageId: poemsId })).titles).toEqual([]);
});
