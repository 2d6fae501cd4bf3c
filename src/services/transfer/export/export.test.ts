import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { addImagePage } from '../../../../test/support/media';
import { openTestWorkspace, type TestWorkspace } from '../../../../test/support/openTestWorkspace';
import { addPage } from '../../../../test/support/records';
import { importFile, importZip, readPagesByPath, readTable } from '../../../../test/support/transfer';
import { buildBlockChanges } from '../../../domain/blocks/blockDrafts';
import { listBlockLinks } from '../../../domain/blocks/blockText';
import { TITLE_PROPERTY } from '../../../domain/databases/properties';
import { bindPageLink, renameMarkers } from '../../../domain/inline/bindings';
import { getBlockText } from '../../../domain/pages/pageText';
import { compareByOrder } from '../../../domain/records/orderKeys';
import { createRecord } from '../../../domain/records/recordChanges';
import { createId } from '../../../domain/records/recordIds';
import type { Page } from '../../../domain/records/recordTypes';
import { listViews } from '../../../storage/databases/schemaRepository';
import { listPageBlocks } from '../../../storage/pages/blockRepository';
import { listLivePages } from '../../../storage/transfer/transferRepository';
import { trashPage } from '../../pages/trash';
import { exportMarkdown, type ExportScope } from './exportMarkdown';
import { shareViewAsCsv } from './shareViewAsCsv';

async function exportZip(workspace: TestWorkspace, scope: ExportScope = { pageId: null, includesSubPages: true }) {
  return workspace.platform.files.readBytes((await exportMarkdown(workspace, scope)).file.path);
}

function readEntries(zip: Uint8Array) {
  return mapValues(unzipSync(zip, { filter: ({ name }) => !name.startsWith('.') }), bytes => strFromU8(bytes));
}

/** Describes the pages under `parentId` in tree order, with each id replaced by its position in that order. */
async function describeTree({ database }: TestWorkspace, parentId: string | null) {
  const allPages = (await listLivePages(database)).sort(compareByOrder);
  const listDescendants = (id: string | null): Page[] =>
    allPages.filter(page => page.parentId === id).flatMap(page => [page, ...listDescendants(page.id)]);
  const pages = listDescendants(parentId);
  const getIndex = (id: string | null) => pages.findIndex(page => page.id === id);
  return Promise.all(
    pages.map(async page => ({
      title: page.title,
      tags: page.tags,
      aliases: page.aliases,
      parentIndex: getIndex(page.parentId),
      blocks: (await listPageBlocks(database, page.id)).map(block => ({
        type: block.type,
        indentLevel: block.indentLevel,
        text: renameMarkers(getBlockText(block), () => 'target'),
        linkedIndexes: listBlockLinks(block).map(link => getIndex(link.pageId)),
      })),
    })),
  );
}

describe('Markdown export and import', () => {
  it('keep the text, structure and links of any notebook', async () => {
    const block = fc.record({
      type: fc.constantFrom('text', 'h2', 'bullet', 'numbered', 'todo', 'toggle', 'quote', 'callout'),
      indentLevel: fc.nat(2),
      text: fc.constantFrom('plain', '**bold** $x^2$', '# hash', '---', 'key: value', '1. one', '固态电池 🌟', 'a | b'),
      linkedIndex: fc.option(fc.nat()),
    });
    const awkwardTitle = fc.constantFrom(
      'Notes',
      'notes',
      'Notes (2)',
      '',
      'a/b: c?',
      '..',
      'C# [x]',
      'README.md',
      'attachments',
      'CON',
    );
    const page = fc.record({
      title: fc.oneof(awkwardTitle, fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }), fc.string()),
      tags: fc.subarray(['work/a', '2027', 'true']),
      aliases: fc.subarray(['Doe, Jane', '007']),
      parentIndex: fc.option(fc.nat(), { freq: 2 }),
      blocks: fc.array(block, { maxLength: 5 }),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(page, { minLength: 1 }), async specifications => {
        const source = await openTestWorkspace();
        const pages = specifications.map(specification => ({ ...specification, id: createId() }));
        for (const [order, { id, blocks, parentIndex, ...fields }] of pages.entries()) {
          const drafts = blocks.map(({ text, linkedIndex, ...blockFields }) => {
            const target = linkedIndex === null ? undefined : pages[linkedIndex % pages.length];
            const link = target && bindPageLink({}, target);
            return { ...blockFields, content: link ? { text: `${text} ${link.source}`, links: link.links } : { text } };
          });
          const parentId = parentIndex === null ? null : (pages[parentIndex % order]?.id ?? null);
          const change = createRecord('page', { ...fields, parentId, order }, id);
          await source.store.commitAction('test.seed', [change, ...buildBlockChanges(id, drafts)]);
        }

        const { workspace, rootPageId } = await importFile('Export.zip', await exportZip(source));

        expect(await describeTree(workspace, rootPageId)).toEqual(await describeTree(source, null));
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it('keep tables, footnotes, math, code and attachments', async () => {
    const markdown =
      '| a |\n| --- |\n| 1[^1] |\n\n$$\nx^2\n$$\n\n```go\nf()\n```\n\n![Plot](a%20b.png)\n\n[^1]: Source';
    const { workspace, rootPageId } = await importZip({ 'Work/Note.md': markdown, 'Home.md': '', 'a b.png': 'pixels' });

    const reimported = await importFile(
      'Export.zip',
      await exportZip(workspace, { pageId: rootPageId, includesSubPages: true }),
    );

    expect((await readPagesByPath(reimported.workspace))['Vault/Work/Note']?.markdown).toBe(markdown);
    expect(reimported.counts.attachment).toBe(1);
  });

  it('keep a database and the text of its rows', async () => {
    const source = await importZip({
      'Tasks.csv': 'Title,Cost,Done,Tags,Note\nInk,-8.5,Yes,a,=1+1\nPen,2,No,a,"two\nlines"',
      'Tasks/Pen.md': 'Blue',
    });
    const databaseId = String(source.pages.Tasks?.id);

    const { workspace } = await importFile(
      'Export.zip',
      await exportZip(source.workspace, { pageId: databaseId, includesSubPages: true }),
    );

    const pages = await readPagesByPath(workspace);
    expect(await readTable(workspace, String(pages.Tasks?.id))).toEqual(await readTable(source.workspace, databaseId));
    expect([pages['Tasks/Ink']?.markdown, pages['Tasks/Pen']?.markdown]).toEqual(['', 'Blue']);
  });
});

describe('exportMarkdown', () => {
  it('writes links and attachment paths that name entries of the zip', async () => {
    const { workspace } = await importZip({
      'A/Notes.md': '[[B/Notes]]\n\n![[p.png]]',
      'B/Notes.md': '',
      'p.png': 'pixels',
    });

    expect(readEntries(await exportZip(workspace))).toMatchObject({
      'Vault/A/Notes.md': '[[Notes (2)]]\n\n![](../../attachments/p.png)\n',
      'Vault/B/Notes (2).md': expect.any(String),
      'attachments/p.png': 'pixels',
    });
  });

  it.each([
    [false, ['Work.md']],
    [true, ['Work.md', 'Work/Plan.md']],
  ])('with includesSubPages %s writes %j', async (includesSubPages, expectedPaths) => {
    const workspace = await openTestWorkspace();
    await addPage(workspace, { title: 'Elsewhere' });
    const { pageId } = await addPage(workspace, { title: 'Work' });
    await addPage(workspace, { title: 'Plan', parentId: pageId });
    await trashPage(workspace, (await addPage(workspace, { title: 'Trashed', parentId: pageId })).pageId);

    expect(Object.keys(readEntries(await exportZip(workspace, { pageId, includesSubPages })))).toEqual(expectedPaths);
  });
});

describe('an exported meeting', () => {
  async function exportMeeting() {
    const workspace = await openTestWorkspace();
    const [first, second] = [await addImagePage(workspace, 'first part'), await addImagePage(workspace, 'second part')];
    const { mediaId } = first;
    const { pageId } = await addPage(workspace, { title: 'Standup' }, [{ type: 'audio', mediaId }]);
    const segments = [first, second].map((part, index) => ({
      mediaId: part.mediaId,
      startSec: 30 * index,
      durationSec: 30,
    }));
    const fields = {
      mediaId,
      segments,
      durationSec: 60,
      transcript: 'We ship on Friday.',
      transcriptStartSeconds: [0],
    };
    await workspace.store.commitAction('test.seed', [createRecord('recording', fields)]);
    return readEntries(await exportZip(workspace, { pageId, includesSubPages: false }));
  }

  it('has every segment of its recording', async () => {
    expect(Object.values(await exportMeeting())).toEqual(['first part', 'second part', expect.any(String)]);
  });

  it('has its transcript', async () => {
    expect((await exportMeeting())['Standup.md']).toContain('We ship on Friday.');
  });
});

describe('shareViewAsCsv', () => {
  async function shareSortedView(csv: string) {
    const { workspace, rootPageId } = await importFile('Costs.csv', csv, 'spreadsheet');
    for (const view of (await listViews(workspace.database, rootPageId)).slice(0, 1)) {
      await shareViewAsCsv(workspace, { ...view, sorts: [{ propertyId: TITLE_PROPERTY.id, dir: 'desc' }] });
    }
    return Buffer.from(workspace.platform.shareSheet.sharedFiles[0]?.bytes ?? []).toString();
  }

  it('writes rows in the view’s order, with negative numbers as numbers', async () => {
    expect(await shareSortedView('Name,Cost\nInk,-8.5\nPen,2')).toBe('\uFEFFTitle,Cost\r\nPen,2\r\nInk,-8.5\r\n');
  });

  it.each(['=SUM(A1)', '+cmd', '-cmd', '@cmd', '=A1\n+A2'])('keeps the text %j from being evaluated', async text => {
    expect(await shareSortedView(`Name,Note\nInk,"${text}"`)).toContain(`Ink,"'${text}"`);
  });
});
