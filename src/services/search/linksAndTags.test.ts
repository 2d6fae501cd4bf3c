import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage, editBlockText } from '../../../test/support/records';
import { drainIndexQueue } from '../../../test/support/searchIndex';
import { listTaggedPages, listTags } from '../../storage/search/tagRepository';
import { captureToInbox } from '../pages/captureToInbox';
import { trashPage } from '../pages/trash';
import { updatePage } from '../pages/updatePage';
import { readBacklinks } from './readBacklinks';

let workspace: TestWorkspace;

beforeEach(async () => {
  workspace = await openTestWorkspace();
});

describe('backlinks', () => {
  let targetId: string;
  let source: Awaited<ReturnType<typeof addPage>>;

  const listBacklinks = async (pageId: string) => (await readBacklinks(workspace, pageId, 10)).links;

  beforeEach(async () => {
    targetId = (await addPage(workspace, { title: 'Ideas' })).pageId;
    const content = { text: 'Move this to [[Ideas]] **soon**', links: { Ideas: targetId } };
    source = await addPage(workspace, { title: 'Journal' }, ['Monday', { content }, { content }]);
    await drainIndexQueue(workspace, 'text');
  });

  it('lists a linking page once, with its first linking block as context', async () => {
    expect(await listBacklinks(targetId)).toMatchObject([
      { page: { title: 'Journal' }, blockId: source.blockIds[1], context: 'Move this to Ideas soon' },
    ]);
  });

  it('shows the current title of a renamed target', async () => {
    await updatePage(workspace, targetId, { title: 'Plans' });

    expect(await listBacklinks(targetId)).toMatchObject([{ context: 'Move this to Plans soon' }]);
  });

  it('gives no backlink to another page with the same title', async () => {
    const duplicate = await addPage(workspace, { title: 'Ideas' });

    expect(await listBacklinks(duplicate.pageId)).toEqual([]);
  });

  it('drops a backlink when its links are removed', async () => {
    for (const blockId of source.blockIds) await editBlockText(workspace, blockId, 'Nothing');

    expect(await listBacklinks(targetId)).toEqual([]);
  });

  it('drops a backlink when its page is trashed', async () => {
    await trashPage(workspace, source.pageId);

    expect(await listBacklinks(targetId)).toEqual([]);
  });
});

describe('tags', () => {
  async function listTaggedTitles(tag: string) {
    await drainIndexQueue(workspace, 'text');
    return (await listTaggedPages(workspace.database, tag)).map(page => page.title);
  }

  it('matches nested page tags and inline tags, but not a longer name', async () => {
    await addPage(workspace, { title: 'A', tags: ['work/a'] });
    await addPage(workspace, { title: 'B' }, ['Filed under #Work']);
    await addPage(workspace, { title: 'C', tags: ['workshop'] });

    expect(await listTaggedTitles('work')).toEqual(['A', 'B']);
  });

  it('ignores a # inside code or a URL', async () => {
    const codeBlock = { type: 'code', content: { text: '#work' } } as const;
    await addPage(workspace, { title: 'A' }, ['`#work` https://example.com/#work', codeBlock]);

    expect(await listTaggedTitles('work')).toEqual([]);
  });

  it('includes the Inbox when a capture has the tag', async () => {
    await captureToInbox(workspace, 'Call the lab #work');

    expect(await listTaggedTitles('work')).toEqual(['Inbox']);
  });

  it('counts each page once for a tag and its ancestors, without trashed pages', async () => {
    await addPage(workspace, { title: 'A', tags: ['work/a'] }, ['#work/b']);
    await trashPage(workspace, (await addPage(workspace, { title: 'B', tags: ['work', 'old'] })).pageId);
    await drainIndexQueue(workspace, 'text');

    expect(await listTags(workspace.database)).toEqual([
      { tag: 'work', pageCount: 1 },
      { tag: 'work/a', pageCount: 1 },
      { tag: 'work/b', pageCount: 1 },
    ]);
  });
});
