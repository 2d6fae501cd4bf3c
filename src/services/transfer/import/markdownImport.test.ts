import { readFileText } from '../../../../test/support/media';
import { importFile, importZip, listAllRecords, readPagesByPath } from '../../../../test/support/transfer';
import { readKeyValueColumns } from '../../../domain/databases/columns/readKeyValueColumns';
import { getMediaFile } from '../../media/getMediaFile';

describe('a vault', () => {
  it('nests directories under one page, in natural order', async () => {
    const { pages } = await importZip({ 'Vault/Work/Day 10.md': '', 'Vault/Work/Day 2.md': '', 'Vault/Home.md': '' });

    expect(Object.keys(pages)).toEqual(['', 'Home', 'Work', 'Work/Day 2', 'Work/Day 10']);
  });

  it('makes a note the parent of the directory with its name', async () => {
    const { pages } = await importZip({ 'Work.md': 'Overview', 'Work/Plan.md': '' });

    expect(pages['Work/Plan']?.parentId).toBe(pages.Work?.id);
    expect(pages.Work?.markdown).toBe('Overview');
  });

  it('imports a single note without a page around it', async () => {
    const { workspace } = await importFile('Idea.md', '\uFEFF# Plan\r\n\r\n- [x] Done\r\n');

    expect(await readPagesByPath(workspace)).toMatchObject({ '': { title: 'Idea', markdown: '# Plan\n\n- [x] Done' } });
  });

  it.each([
    '[[Café plan]]',
    '[[café PLAN|label]]',
    '[[Café plan#Heading]]',
    '[[Work/Café plan.md]]',
    '![[Café plan]]',
    '[[Menu]]',
    '[label](../Work/Caf%C3%A9%20plan.md#heading)',
    '[label](<Work/Café plan.md>)',
  ])('binds the link %s to a file named in NFD', async link => {
    const { pages } = await importZip({ 'Home/Index.md': link, 'Work/Cafe\u0301 plan.md': '---\naliases: Menu\n---' });

    expect(pages['Home/Index']?.linkedIds).toEqual([pages['Work/Café plan']?.id]);
  });

  it('resolves a duplicate file name to the nearest path', async () => {
    const { pages } = await importZip({ 'A/Notes.md': '', 'B/Old/Notes.md': '', 'B/New/Index.md': '[[Notes]]' });

    expect(pages['B/New/Index']?.linkedIds).toEqual([pages['B/Old/Notes']?.id]);
  });
});

describe('front matter', () => {
  it.each([
    ['a list', 'tags:\n  - work/a\n  - "#idea"'],
    ['comma-separated text', 'tags: work/a, idea'],
    ['unquoted hashtags', 'tags: #work/a #idea'],
  ])('gives the page its tags from %s', async (_name, yaml) => {
    const { pages } = await importZip({ 'Note.md': `---\n${yaml}\n---\n` });

    expect(pages['']?.tags).toEqual(['work/a', 'idea']);
  });

  it('keeps other keys as lines that the convert wizard reads', async () => {
    const { pages } = await importZip({ 'Note.md': '---\nisbn: 0201\ngenre: [Art, Maps]\nmade: {{date}}\n---\nBody' });

    expect(readKeyValueColumns([String(pages['']?.markdown)])).toEqual([
      { name: 'Isbn', texts: ['0201'] },
      { name: 'Genre', texts: ['Art, Maps'] },
      { name: 'Made', texts: ['{{date}}'] },
    ]);
  });

  it('stays text when it is not valid YAML', async () => {
    const { pages } = await importZip({ 'Note.md': '---\ntitle: Dune: Part Two\n---\nBody' });

    expect(pages['']?.markdown).toBe('title: Dune: Part Two\n\nBody');
  });

  it('is not read from text between two dividers', async () => {
    const { pages } = await importZip({ 'Note.md': '---\n\nIntro\n\n---\nBody' });

    expect(pages['']?.markdown).toBe('***\n\nIntro\n\n***\n\nBody');
  });
});

describe('attachments', () => {
  it('stores a file once for all the notes that embed it', async () => {
    const { workspace, pages } = await importZip({
      'A.md': '![[my plot.png|300]]',
      'B.md': '![Plot](files/my%20plot.png)',
      'files/my plot.png': 'pixels',
    });

    const mediaIds = (await listAllRecords(workspace, 'media')).map(media => media.id);
    expect([pages.A?.blocks[0]?.mediaId, pages.B?.blocks[0]?.mediaId]).toEqual([...mediaIds, ...mediaIds]);
    expect(await readFileText(workspace, await getMediaFile(workspace, String(mediaIds[0])))).toBe('pixels');
  });

  it('adds a file that a sentence mentions after the note’s text', async () => {
    const { pages } = await importZip({ 'A.md': 'Read [[paper.pdf]] first.', 'paper.pdf': '%PDF' });

    expect(pages.A?.blocks.map(block => block.type)).toEqual(['text', 'pdf']);
  });

  it('keeps a file that no note refers to', async () => {
    const { pages } = await importZip({ 'A.md': '', 'paper.pdf': '%PDF' });

    expect(pages['Other attachments']?.blocks).toMatchObject([{ type: 'pdf', content: { fileName: 'paper.pdf' } }]);
  });
});

describe('a Logseq graph', () => {
  const graph = {
    'logseq/config.edn': '{}',
    'logseq/bak/pages/Old.md': '- stale',
    'journals/2027_01_02.md': '- TODO Read [[Physics/Optics]]\n  collapsed:: true\n\t- DONE Borrow it',
    'pages/Physics___Optics.md': 'tags:: [[deep work]], light\ntype:: course\n\n- Started [[Jan 2nd, 2027]]',
  };

  it('turns task keywords into todos', async () => {
    const { pages } = await importZip(graph);

    expect(pages['journals/Jan 2nd, 2027']?.markdown).toBe('- [ ] Read [[Physics/Optics]]\n  - [x] Borrow it');
  });

  it('reads page properties and links to journal days', async () => {
    const { pages } = await importZip(graph);

    expect(pages['pages/Physics/Optics']).toMatchObject({
      tags: ['deep-work', 'light'],
      markdown: expect.stringMatching(/^type: course\n/),
      linkedIds: [pages['journals/Jan 2nd, 2027']?.id],
    });
  });

  it('skips the settings directory', async () => {
    expect((await importZip(graph)).skippedFiles.map(file => file.path)).toEqual(['logseq']);
  });
});
