import fc from 'fast-check';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage, editBlockText } from '../../../test/support/records';
import { searchTitles } from '../../../test/support/searchIndex';
import { deleteRecord } from '../../domain/records/recordChanges';
import { restorePage, trashPage } from '../pages/trash';
import { updatePage } from '../pages/updatePage';
import { searchPages } from './searchPages';
import { suggestPages } from './suggestPages';

let workspace: TestWorkspace;

beforeEach(async () => {
  workspace = await openTestWorkspace();
});

describe('matching', () => {
  it.each([
    ['dendri', 'We saw dendrites after 40 cycles'],
    ['resume', 'Send the résumé'],
    ['RÉSUMÉ', 'Send the resume'],
    ['机器', '我喜欢机器学习'],
    ['机器学习', '我喜欢机器学习'],
    ['习', '我喜欢机器学习'],
    ['python', '我用Python写代码'],
    ['データ', 'このデータベースは速い'],
    ['한글', '나는 한글을 배운다'],
    ['ภาษา', 'ฉันเรียนภาษาไทย'],
    ['हिंदी', 'मैं हिंदी सीख रहा हूँ'],
    ['москва', 'МОСКВА зимой'],
    ['كتب', 'كَتَبَ الطالب'],
    ['density', 'Raises **energy den**sity'],
    ['NEAR', 'The lab is near the station'],
    ['"solid-state" *', 'Solid-state cells'],
    ['-cells', 'Solid-state cells'],
  ])('finds %s in "%s"', async (query, text) => {
    await addPage(workspace, { title: 'Expected' }, [text]);
    await addPage(workspace, { title: 'Other' }, ['Unrelated']);

    expect(await searchTitles(workspace, query)).toEqual(['Expected']);
  });

  it('treats OR as a word', async () => {
    await addPage(workspace, { title: 'Pets' }, ['cats and dogs']);

    expect(await searchTitles(workspace, 'cats OR dogs')).toEqual([]);
  });

  it('does not match Chinese characters that are not adjacent', async () => {
    await addPage(workspace, { title: 'Notes' }, ['手机和电器']);

    expect(await searchTitles(workspace, '机器')).toEqual([]);
  });

  it('matches words that are spread over the title and several blocks', async () => {
    await addPage(workspace, { title: 'Batteries' }, [
      'A ceramic separator',
      { type: 'todo', content: { text: 'Order' } },
    ]);

    expect(await searchTitles(workspace, 'batteries ceramic order')).toEqual(['Batteries']);
  });

  it('accepts any text as a query', async () => {
    await addPage(workspace, { title: 'Notes' }, ['a b c']);
    const queries = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    const filters = fc.constantFrom('all', 'pages', 'todos', 'pdfs');

    await fc.assert(
      fc.asyncProperty(queries, filters, async (query, filter) => {
        expect((await searchPages(workspace, query, { filter })).length).toBeLessThanOrEqual(1);
      }),
      { seed: 1, numRuns: 150 },
    );
  });

  it('finds a title that has no letters', async () => {
    await addPage(workspace, { title: '🔋' });

    expect(await searchTitles(workspace, '🔋')).toEqual(['🔋']);
  });
});

describe('results', () => {
  it('ranks an exact title, then other titles, then body matches', async () => {
    await addPage(workspace, { title: 'Lab meeting' }, ['anode anode anode anode']);
    await addPage(workspace, { title: 'The lithium anode' });
    await addPage(workspace, { title: 'Anode' });

    expect(await searchTitles(workspace, 'anode')).toEqual(['Anode', 'The lithium anode', 'Lab meeting']);
  });

  it('points at the matching block', async () => {
    const { blockIds } = await addPage(workspace, { title: 'Log' }, ['We start early', 'Modern art', 'Last']);

    expect(await searchPages(workspace, 'art')).toMatchObject([{ blockId: blockIds[1], snippet: 'Modern art' }]);
  });

  it('starts a snippet shortly before a match deep in a long block', async () => {
    await addPage(workspace, { title: 'Log' }, [`${'Filler words go here. '.repeat(300)}The garnet cracked.`]);

    const [hit] = await searchPages(workspace, 'garnet');

    expect(hit?.snippet).toBe('…words go here. The garnet cracked.');
  });

  it('lists each matching todo, open ones first', async () => {
    await addPage(workspace, { title: 'Plan' }, [
      { type: 'todo', checked: true, content: { text: 'Order samples' } },
      { type: 'todo', checked: false, content: { text: 'Order gloves' } },
      { type: 'todo', checked: false, content: { text: 'Call Maria' } },
      'Order matters',
    ]);

    expect(await searchPages(workspace, 'order', { filter: 'todos' })).toMatchObject([
      { snippet: 'Order gloves', isChecked: false },
      { snippet: 'Order samples', isChecked: true },
    ]);
  });

  it('gives the page number of extracted PDF text', async () => {
    await addPage(workspace, { title: 'Survey' }, [{ content: { text: 'Stack pressure', pdfPageNumber: 6 } }]);
    await addPage(workspace, { title: 'Notes' }, ['Stack pressure']);

    expect(await searchPages(workspace, 'stack', { filter: 'pdfs' })).toMatchObject([{ pdfPageNumber: 6 }]);
  });

  it('suggests a page by its alias, with its path', async () => {
    const energy = await addPage(workspace, { title: 'Energy' });
    const storage = await addPage(workspace, { title: 'Storage', parentId: energy.pageId });
    await addPage(workspace, { title: 'Solid-state batteries', aliases: ['SSB'], parentId: storage.pageId });

    expect(await suggestPages(workspace, 'ssb')).toMatchObject([
      { title: 'Solid-state batteries', path: 'Energy / Storage' },
    ]);
  });
});

describe('after a change', () => {
  let pageId: string;
  let blockId: string;

  beforeEach(async () => {
    const page = await addPage(workspace, { title: 'Draft' }, ['sulfide']);
    [pageId, blockId] = [page.pageId, String(page.blockIds[0])];
    await searchPages(workspace, 'sulfide');
  });

  it('finds text that was just typed', async () => {
    await editBlockText(workspace, blockId, 'garnet');

    expect(await searchTitles(workspace, 'garnet')).toEqual(['Draft']);
  });

  it('does not find replaced text', async () => {
    await editBlockText(workspace, blockId, 'garnet');

    expect(await searchTitles(workspace, 'sulfide')).toEqual([]);
  });

  it('does not find a deleted block', async () => {
    await workspace.store.commitAction('block.delete', [deleteRecord('block', blockId)]);

    expect(await searchTitles(workspace, 'sulfide')).toEqual([]);
  });

  it('does not find a page by its former title', async () => {
    await updatePage(workspace, pageId, { title: 'Final' });

    expect(await searchTitles(workspace, 'draft')).toEqual([]);
  });

  it('leaves out a trashed page and its children', async () => {
    await addPage(workspace, { title: 'Sulfide child', parentId: pageId }, ['sulfide']);
    await trashPage(workspace, pageId);

    expect(await searchTitles(workspace, 'sulfide')).toEqual([]);
  });

  it('finds a restored page', async () => {
    await trashPage(workspace, pageId);
    await restorePage(workspace, pageId);

    expect(await searchTitles(workspace, 'sulfide')).toEqual(['Draft']);
  });
});
