import fc from 'fast-check';
import { formatOutline, openEditor, openTestEditor } from '../../../test/support/editor';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage } from '../../../test/support/records';
import {
  deleteBlocks,
  duplicateBlocks,
  indentBlocks,
  moveBlocksDown,
  moveBlocksUp,
  outdentBlocks,
} from '../../domain/editor/outlineEdits';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { addBlock, convertTargets, deleteTargets, selectBlocks } from './blockCommands';
import { EditorSession } from './EditorSession';
import { focusAdjacentBlock } from './focusAdjacentBlock';

const child = { content: { text: 'child' }, indentLevel: 1 };
const toggle = { type: 'toggle' as const, content: { text: 'toggle' } };

it.each([
  ['indents', indentBlocks, ['text: a', '  text: b', '    text: child', 'text: c']],
  ['moves up', moveBlocksUp, ['text: b', '  text: child', 'text: a', 'text: c']],
  ['moves down', moveBlocksDown, ['text: a', 'text: c', 'text: b', '  text: child']],
  ['duplicates', duplicateBlocks, ['text: a', 'text: b', '  text: child', 'text: b', '  text: child', 'text: c']],
  ['deletes', deleteBlocks, ['text: a', 'text: c']],
])('%s a block with its children', async (_name, buildEdit, expectedOutline) => {
  const { session, getBlock, getOutline } = await openTestEditor(['a', 'b', child, 'c']);

  session.applyEdit(buildEdit(session.document.listBlocks(), [getBlock(1).id]));

  expect(getOutline()).toEqual(expectedOutline);
});

it('deletes an empty block from the toolbar, without a key event, and continues above it', async () => {
  const editor = await openTestEditor(['a', '']);

  deleteTargets(editor.session);
  editor.typeText('b');

  expect(editor.getOutline()).toEqual(['text: ab']);
});

it.each([
  ['', 0, ['h1: ']],
  ['title', 0, ['h1: title']],
  ['a ', 2, ['text: a ', 'h1: ']],
])(
  'removes a slash command typed into "%s" at offset %d when a kind is chosen',
  async (text, offset, expectedOutline) => {
    const editor = await openTestEditor([text]);
    editor.selectRange(offset);
    editor.typeText('/h');

    addBlock(editor.session, { type: 'h1', content: { text: '' } });

    expect(editor.getOutline()).toEqual(expectedOutline);
  },
);

it('leaves a block with a file unchanged when a selection is converted', async () => {
  const editor = await openTestEditor([{ type: 'image', mediaId: 'photo', content: { text: 'caption' } }, 'a']);
  selectBlocks(editor.session, [editor.getBlock(0).id, editor.getBlock(1).id]);

  convertTargets(editor.session, 'quote');

  expect(editor.getOutline()).toEqual(['image: caption', 'quote: a']);
});

it('keeps the cells of a table that is converted to text', async () => {
  const editor = await openTestEditor([{ type: 'table', content: { rows: [['a', 'b']] } }]);

  convertTargets(editor.session, 'quote');

  expect(editor.getOutline()).toEqual(['quote: a | b']);
});

it('moves the caret past a divider to the end of the previous text', async () => {
  const editor = await openTestEditor(['a', { type: 'divider', content: {} }, 'b']);

  focusAdjacentBlock(editor.session, 'previous');

  expect(editor.session.state.getState().caret).toEqual({ blockId: editor.getBlock(0).id, start: 1, end: 1 });
});

it('hides the children of a folded toggle', async () => {
  const { session, getBlock } = await openTestEditor([toggle, child, 'after']);

  session.toggleFolds([getBlock(0).id]);

  expect(session.state.getState().rows.map(row => row.blockId)).toEqual([getBlock(0).id, getBlock(2).id]);
});

it('unfolds the toggle around a block that a link points at', async () => {
  const { workspace, pageId, session, getBlock } = await openTestEditor([toggle, child, 'after']);
  session.toggleFolds([getBlock(0).id]);
  const linkedSession = new EditorSession(workspace, pageId);

  await linkedSession.loadPage(getBlock(1).id);

  expect(linkedSession.state.getState().rows).toHaveLength(3);
});

describe('any sequence of edits', () => {
  type Editor = Awaited<ReturnType<typeof openEditor>>;
  const outlineEdits = [indentBlocks, outdentBlocks, moveBlocksUp, moveBlocksDown, duplicateBlocks];
  const steps = fc.array(
    fc.tuple(fc.nat(9), fc.constantFrom('x', '\n', '- ', '# a\n\nb', 'Backspace', ...outlineEdits)),
    { minLength: 4 },
  );

  async function assertAfterEdits(checkEditor: (editor: Editor) => unknown) {
    const workspace = await openTestWorkspace();
    const property = fc.asyncProperty(steps, async generatedSteps => {
      const editor = await openEditor(workspace, (await addPage(workspace, {}, ['a', child])).pageId);
      for (const [index, step] of generatedSteps) {
        const blocks = editor.session.document.listBlocks();
        editor.focusBlock(index % blocks.length, index % 2 === 0 ? undefined : 0);
        workspace.platform.clock.offsetMs += 2000;
        if (step === 'Backspace') editor.pressBackspace();
        else if (typeof step === 'string') editor.insertText(step);
        else editor.session.applyEdit(step(blocks, [editor.getBlock(index % blocks.length).id]));
      }
      await checkEditor(editor);
      await editor.session.close();
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  }

  function undoAll({ session }: Editor) {
    while (session.state.getState().canUndo) session.undo();
  }

  it('is stored as it is shown', () =>
    assertAfterEdits(async ({ session: { workspace, pageId }, saveEdits, getOutline }) => {
      await saveEdits();
      expect(formatOutline(await listPageBlocks(workspace.database, pageId))).toEqual(getOutline());
    }));

  it('can be undone', () =>
    assertAfterEdits(editor => {
      undoAll(editor);
      expect(editor.getOutline()).toEqual(['text: a', '  text: child']);
    }));

  it('can be redone', () =>
    assertAfterEdits(editor => {
      const editedOutline = editor.getOutline();
      undoAll(editor);
      while (editor.session.state.getState().canRedo) editor.session.redo();
      expect(editor.getOutline()).toEqual(editedOutline);
    }));
});
