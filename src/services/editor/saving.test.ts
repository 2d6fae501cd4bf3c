import { delay } from 'es-toolkit';
import { openEditor, openTestEditor } from '../../../test/support/editor';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { readBlockTexts } from '../../../test/support/records';
import { createId } from '../../domain/records/recordIds';
import type { Block } from '../../domain/records/recordTypes';

type TestEditor = Awaited<ReturnType<typeof openTestEditor>>;

function pullBlock({ workspace, getBlock }: TestEditor, fields: Partial<Block>, isPurged = false) {
  const record = { ...getBlock(0), contentVersion: createId(), updatedAt: new Date().toISOString(), ...fields };
  return workspace.store.applyPulledPage({
    changes: [{ entity: 'block', record, isPurged }],
    cursor: 'next',
    clockOffsetMs: 0,
  });
}

function getQueueCounters({ workspace }: TestEditor) {
  return workspace.queue.entries.getState().map(entry => entry.counter);
}

/** Saves, and empties the queue as a successful push does. */
async function saveAndPush(editor: TestEditor) {
  await editor.saveEdits();
  await editor.workspace.store.acknowledgeActions(getQueueCounters(editor));
}

async function readQueuedMutations(editor: TestEditor) {
  return (await editor.workspace.queue.read(getQueueCounters(editor))).flatMap(action => action.payload.mutations);
}

function readStoredTexts({ workspace, pageId }: TestEditor) {
  return readBlockTexts(workspace, pageId);
}

function failQueueWrites({ workspace }: TestEditor) {
  return jest.spyOn(workspace.queue, 'append').mockRejectedValue(new Error('disk full'));
}

afterEach(() => jest.useRealTimers());

describe('commit points', () => {
  it('commits within 300 ms of the first key while typing continues', async () => {
    const editor = await openTestEditor();
    jest.useFakeTimers();

    for (const character of 'abc') {
      editor.typeText(character);
      await jest.advanceTimersByTimeAsync(100);
    }

    expect(await readStoredTexts(editor)).toEqual(['abc']);
  });

  it.each<[string, (editor: TestEditor) => unknown]>([
    ['blur', ({ session }) => session.setCaret(null)],
    ['backgrounding', ({ workspace }) => workspace.platform.lifecycle.setState({ isForeground: false })],
    ['unmount', ({ session }) => session.close()],
  ])('commits on %s without waiting for the timer', async (_name, leaveEditor) => {
    const editor = await openTestEditor();
    jest.useFakeTimers();
    editor.typeText('abc');

    leaveEditor(editor);
    await jest.advanceTimersByTimeAsync(0);

    expect(await readStoredTexts(editor)).toEqual(['abc']);
  });

  it('commits when the workspace closes', async () => {
    const { workspace, pageId, typeText } = await openTestEditor();
    typeText('abc');

    await workspace.close();

    expect(await readBlockTexts(await openTestWorkspace(workspace.platform), pageId)).toEqual(['abc']);
  });

  it('keeps fifty fast characters while storage is slow', async () => {
    const editor = await openTestEditor();
    const { queue } = editor.workspace;
    const appendActions = queue.append.bind(queue);
    jest.spyOn(queue, 'append').mockImplementation(actions => delay(400).then(() => appendActions(actions)));
    jest.useFakeTimers();
    const text = 'abcdefghij'.repeat(5);

    for (const character of text) {
      editor.typeText(character);
      await jest.advanceTimersByTimeAsync(30);
    }
    await jest.runAllTimersAsync();

    expect(await readStoredTexts(editor)).toEqual([text]);
  });

  it('leaves 한글 when each step of its composition is saved', async () => {
    const editor = await openTestEditor();

    for (const text of ['ㅎ', '하', '한', '한ㄱ', '한그', '한글']) {
      const previousSave = editor.saveEdits();
      editor.reportText(text);
      await previousSave;
    }
    await editor.saveEdits();

    expect(await readStoredTexts(editor)).toEqual(['한글']);
  });
});

describe('pulled changes', () => {
  it('leave 한글 when they arrive during its composition', async () => {
    const editor = await openTestEditor();
    ['ㅎ', '하', '한'].forEach(editor.reportText);
    await saveAndPush(editor);

    await pullBlock(editor, { content: { text: 'remote' } });
    editor.insertText('글');

    expect(editor.getOutline()).toEqual(['text: 한글']);
  });

  it('apply once typing in the block has ended', async () => {
    const editor = await openTestEditor();
    editor.typeText('local');
    await saveAndPush(editor);
    await pullBlock(editor, { content: { text: 'remote' } });

    editor.session.setCaret(null);

    expect(editor.getOutline()).toEqual(['text: remote']);
  });

  it('apply a tick to the todo that is being typed', async () => {
    const editor = await openTestEditor([{ type: 'todo', checked: false }]);
    editor.typeText('local');

    await pullBlock(editor, { checked: true, content: { text: '' } });

    expect(editor.getBlock(0)).toMatchObject({ checked: true, content: { text: 'local' } });
  });

  it('do not become the base version of the text being typed', async () => {
    const editor = await openTestEditor(['original']);
    const { contentVersion } = editor.getBlock(0);
    editor.typeText('!');

    await pullBlock(editor, { content: { text: 'remote' } });
    await editor.saveEdits();

    expect(await readQueuedMutations(editor)).toMatchObject([{ baseContentVersion: contentVersion }]);
  });

  it.each([
    ['deleted', false],
    ['purged', true],
  ])('keep text typed into a block that another device %s', async (_name, isPurged) => {
    const editor = await openTestEditor(['original']);
    editor.typeText('!');

    await pullBlock(editor, { deletedAt: new Date().toISOString(), content: {} }, isPurged);
    await editor.saveEdits();

    expect(await readStoredTexts(editor)).toEqual(['original!']);
  });

  it('are not reverted by undo', async () => {
    const editor = await openTestEditor();
    editor.typeText('local');
    editor.session.setCaret(null);
    await saveAndPush(editor);
    await pullBlock(editor, { content: { text: 'local and remote' } });

    editor.session.undo();

    expect(editor.getOutline()).toEqual(['text: local and remote']);
  });
});

it('bases each save on the version that the previous save wrote', async () => {
  const editor = await openTestEditor();
  editor.typeText('a');
  await editor.saveEdits();
  const [firstMutation] = await readQueuedMutations(editor);
  await saveAndPush(editor);

  editor.typeText('b');
  await editor.saveEdits();

  expect(await readQueuedMutations(editor)).toMatchObject([
    { baseContentVersion: firstMutation?.record.contentVersion },
  ]);
});

describe('a failed save', () => {
  it('is retried without another key', async () => {
    const editor = await openTestEditor();
    const failure = failQueueWrites(editor);
    jest.useFakeTimers();
    editor.typeText('abc');
    await editor.saveEdits();

    failure.mockRestore();
    await jest.runAllTimersAsync();

    expect(await readStoredTexts(editor)).toEqual(['abc']);
  });

  it('keeps the text when the page is closed and opened again', async () => {
    const editor = await openTestEditor();
    failQueueWrites(editor);
    editor.typeText('abc');
    await editor.session.close();

    const reopenedEditor = await openEditor(editor.workspace, editor.pageId);

    expect(reopenedEditor.getOutline()).toEqual(['text: abc']);
  });
});
