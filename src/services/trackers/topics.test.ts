import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage } from '../../../test/support/records';
import { getBlockPlainText } from '../../domain/blocks/blockText';
import type { NewsItem } from '../../domain/trackers/marketTypes';
import { listUnreadItems, topicFormSchema } from '../../domain/trackers/topics';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { listTopics } from '../../storage/trackers/trackerRepository';
import { saveNewsItem } from './saveNewsItem';
import { markItemsRead, saveTopic } from './topics';

const formValues = { name: '', keywordsText: 'solar', sourceIds: null };

function buildItem(fields: Partial<NewsItem>): NewsItem {
  return {
    id: 'a',
    source: 'Wire',
    kind: 'news',
    title: 'Title',
    summary: '',
    url: '',
    publishedAt: '2027-01-08T12:00:00.000Z',
    sentiment: 0,
    ...fields,
  };
}

it('saves keywords without blanks and repeats', async () => {
  const workspace = await openTestWorkspace();

  await saveTopic(workspace, { ...formValues, keywordsText: ' heat  pumps, ,Heat pumps，电池' });

  expect(await listTopics(workspace.database)).toMatchObject([{ keywords: ['heat pumps', '电池'] }]);
});

it('refuses more keywords than the server accepts', () => {
  const { error } = topicFormSchema.safeParse({ ...formValues, keywordsText: [...'abcdefghijk'].join() });

  expect(error?.issues).toMatchObject([{ message: 'Use up to 10 keywords.' }]);
});

it('keeps an older item unread when it arrives after the others were read', async () => {
  const workspace = await openTestWorkspace();
  const lateItem = buildItem({ id: 'late', publishedAt: '2020-01-01T00:00:00.000Z' });

  await markItemsRead(workspace, await saveTopic(workspace, formValues), ['read']);

  const topics = await listTopics(workspace.database);
  expect(topics.flatMap(topic => listUnreadItems(topic, [buildItem({ id: 'read' }), lateItem]))).toEqual([lateItem]);
});

it('saves a post without an address as literal text', async () => {
  const workspace = await openTestWorkspace();
  const { pageId } = await addPage(workspace, { title: 'Clippings' });

  await saveNewsItem(workspace, buildItem({ title: '*Huge* [[news]]' }), pageId);

  expect((await listPageBlocks(workspace.database, pageId)).map(getBlockPlainText).join()).toContain('*Huge* [[news]]');
});
