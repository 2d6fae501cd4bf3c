import { openTestEditor } from '../../../test/support/editor';
import { addPage, buildRecord } from '../../../test/support/records';
import { waitUntil } from '../../../test/support/waitUntil';
import { listBlockFootnoteIds, listBlockLinks } from '../../domain/blocks/blockText';
import { findRecords } from '../../storage/replica/recordQueries';
import { updatePage } from '../pages/updatePage';
import { copyBlocks } from './copyBlocks';
import { addFootnotes, insertPageLink, removeFootnote } from './inlineCommands';
import { sharePage } from './sharePage';

/** The page has one block, which links to the later of two pages with the same title. */
async function openEditorWithLink() {
  const editor = await openTestEditor();
  await addPage(editor.workspace, { title: 'Plan', createdAt: '2026-01-01T00:00:00.000Z' });
  const { pageId: linkedPageId } = await addPage(editor.workspace, {
    title: 'Plan',
    createdAt: '2027-01-01T00:00:00.000Z',
  });
  insertPageLink(editor.session, { start: 0, end: 0 }, { id: linkedPageId, title: 'Plan' });
  return { ...editor, linkedPageId };
}

async function openEditorWithFootnote() {
  const editor = await openTestEditor(['claim evidence']);
  const selection = { blockId: editor.getBlock(0).id, start: 6, end: 14 };
  addFootnotes(editor.session, selection, [{ text: 'Survey', sourceUrl: 'https://example.org' }]);
  await editor.saveEdits();
  return editor;
}

describe('page links', () => {
  it('binds a typed link to the page of that title', async () => {
    const editor = await openTestEditor();
    const { pageId } = await addPage(editor.workspace, { title: 'Plan' });

    editor.typeText('[[plan|the plan]]');
    await waitUntil(() => editor.getBlock(0).content.links);

    expect(listBlockLinks(editor.getBlock(0))).toEqual([{ target: 'plan', pageId }]);
  });

  it('shows the new title in the source after a rename', async () => {
    const editor = await openEditorWithLink();
    await editor.saveEdits();
    await updatePage(editor.workspace, editor.linkedPageId, { title: 'Roadmap' });

    editor.focusBlock(0);
    await waitUntil(() => editor.getBlock(0).content.text !== '[[Plan]]');

    expect(listBlockLinks(editor.getBlock(0))).toEqual([{ target: 'Roadmap', pageId: editor.linkedPageId }]);
  });

  it('keeps links to two pages of the same title apart in a join', async () => {
    const editor = await openTestEditor(
      ['first', 'second'].map(id => ({ content: { text: '[[A]]', links: { A: id } } })),
    );
    editor.selectRange(0);

    editor.pressBackspace();

    expect(listBlockLinks(editor.getBlock(0)).map(link => link.pageId)).toEqual(['first', 'second']);
  });

  it('keeps its page when its block is copied and pasted', async () => {
    const editor = await openEditorWithLink();
    await copyBlocks(editor.session, [editor.getBlock(0).id]);
    editor.typeText('\nsee ');

    editor.insertText(await editor.workspace.platform.clipboard.getText());

    expect(listBlockLinks(editor.getBlock(1))).toMatchObject([{ pageId: editor.linkedPageId }]);
  });

  it('keeps its page when its source is pasted into another block', async () => {
    const editor = await openEditorWithLink();
    editor.typeText('\nsee ');

    editor.insertText('[[Plan]]');

    expect(listBlockLinks(editor.getBlock(1))).toMatchObject([{ pageId: editor.linkedPageId }]);
  });
});

describe('footnotes', () => {
  it('follows its text through a split', async () => {
    const editor = await openEditorWithFootnote();
    editor.selectRange(6);

    editor.typeText('\n');
    await editor.saveEdits();

    const footnotes = await findRecords(
      editor.workspace.database,
      'footnote',
      listBlockFootnoteIds(editor.getBlock(1)),
    );
    expect(footnotes).toMatchObject([{ text: 'Survey', blockId: editor.getBlock(1).id }]);
  });

  it('keeps two footnotes with the same label apart in a join', async () => {
    const editor = await openTestEditor(
      ['first', 'second'].map(id => ({ content: { text: 'a[^1]', footnotes: { 1: id } } })),
    );
    editor.selectRange(0);

    editor.pressBackspace();

    expect(listBlockFootnoteIds(editor.getBlock(0))).toEqual(['first', 'second']);
  });

  it('is removed with its marker', async () => {
    const { session, getOutline } = await openEditorWithFootnote();

    session.state.getState().footnoteIds.forEach(id => removeFootnote(session, id));

    expect(getOutline()).toEqual(['text: claim evidence']);
  });

  it('is shared with the page as Markdown', async () => {
    const { session, workspace } = await openEditorWithFootnote();

    await sharePage(session, buildRecord('page', { title: 'Notes', tags: ['work'] }));

    expect(workspace.platform.shareSheet.sharedTexts).toMatchObject([
      { text: '# Notes\n\n#work\n\nclaim evidence[^1]\n\n[^1]: Survey <https://example.org>' },
    ]);
  });
});
