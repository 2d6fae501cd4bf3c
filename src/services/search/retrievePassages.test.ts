import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage } from '../../../test/support/records';
import { drainIndexQueue } from '../../../test/support/searchIndex';
import { trashPage } from '../pages/trash';
import { retrievePassages, type RetrievalRequest } from './retrievePassages';

let workspace: TestWorkspace;
let carPage: Awaited<ReturnType<typeof addPage>>;

async function retrieveTitles(request: RetrievalRequest) {
  return (await retrievePassages(workspace, request)).passages.map(passage => passage.pageTitle);
}

beforeEach(async () => {
  workspace = await openTestWorkspace();
  carPage = await addPage(workspace, { title: 'Garage log', tags: ['home/garage'] }, [
    'The car needs new tires and a truck towed it.',
    'The dealer quoted 900 euros for the brakes.',
  ]);
  await addPage(workspace, { title: 'Insurance', parentId: carPage.pageId }, ['The policy renews in March.']);
  await addPage(workspace, { title: 'Zyxwort', tags: ['homework'] }, ['Knead the dough and bake the bread.']);
  await drainIndexQueue(workspace, 'vectors');
});

it('cites the block that answers the question', async () => {
  const { passages } = await retrievePassages(workspace, { query: 'What did the dealer quote for brakes?' });

  expect(passages[0]).toMatchObject({ pageId: carPage.pageId, blockId: carPage.blockIds[1], isRelevant: true });
});

it('finds a page that shares no word with the query', async () => {
  expect((await retrieveTitles({ query: 'automobile' }))[0]).toBe('Garage log');
});

it('returns the body of a page whose title alone matches', async () => {
  const { passages } = await retrievePassages(workspace, { query: 'What is Zyxwort?' });

  expect(passages[0]?.text).toContain('Knead the dough and bake the bread.');
});

it('reports that no passage is relevant to an unrelated question', async () => {
  const { isRelevant } = await retrievePassages(workspace, { query: 'Who composed the ninth symphony?' });

  expect(isRelevant).toBe(false);
});

it('retrieves text that is not embedded yet', async () => {
  await addPage(workspace, { title: 'Concert' }, ['Beethoven composed the ninth symphony.']);

  expect((await retrieveTitles({ query: 'Who composed the ninth symphony?' }))[0]).toBe('Concert');
});

it('limits a page scope to the page and its descendants', async () => {
  const titles = await retrieveTitles({ query: 'bread', scope: { pageIds: [carPage.pageId] } });

  expect(new Set(titles)).toEqual(new Set(['Garage log', 'Insurance']));
});

it('limits a tag scope to the tag and its descendants', async () => {
  const titles = await retrieveTitles({ query: 'bread', scope: { tags: ['Home'] } });

  expect(new Set(titles)).toEqual(new Set(['Garage log']));
});

it('returns the opening of a scope for a query without content words', async () => {
  const { passages } = await retrievePassages(workspace, {
    query: 'What is this?',
    scope: { pageIds: [carPage.pageId] },
  });

  expect(passages[0]?.text).toContain('The car needs new tires');
});

it('leaves out a trashed page and its children at once', async () => {
  await retrieveTitles({ query: 'car policy' });
  await trashPage(workspace, carPage.pageId);

  expect(new Set(await retrieveTitles({ query: 'car policy' }))).toEqual(new Set(['Zyxwort']));
});
