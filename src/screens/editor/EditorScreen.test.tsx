import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { BackHandler } from 'react-native';
import { formatOutline } from '../../../test/support/editor';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage, buildRecord, readBlockTexts } from '../../../test/support/records';
import { renderInWorkspace } from '../../../test/support/renderInWorkspace';
import { waitUntil } from '../../../test/support/waitUntil';
import { TextBlockFrame } from '../../components/markdown/TextBlockFrame';
import { createRecord } from '../../domain/records/recordChanges';
import type { Block, Page } from '../../domain/records/recordTypes';
import { getWorkspaceQueryClient } from '../../services/workspace/queryClient';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { EditorScreen } from './EditorScreen';

// Counts renders. Every textual block renders one frame.
jest.mock('../../components/markdown/TextBlockFrame', () => {
  const actual = jest.requireActual('../../components/markdown/TextBlockFrame');
  return { ...actual, TextBlockFrame: jest.fn(actual.TextBlockFrame) };
});

// Reanimated's mock lacks what gesture hooks need. The end-to-end tests cover dragging.
jest.mock('react-native-gesture-handler', () => ({
  ...jest.requireActual('react-native-gesture-handler'),
  usePanGesture: () => null,
  GestureDetector: ({ children }: { children: unknown }) => children,
}));

async function renderEditor(blocks: (string | Partial<Block>)[], pageFields: Partial<Page> = {}) {
  const workspace = await openTestWorkspace();
  const ids = await addPage(workspace, pageFields, blocks);
  renderInWorkspace(workspace, <EditorScreen page={buildRecord('page', { ...pageFields, id: ids.pageId })} />);
  await screen.findByLabelText('Continue writing');
  await act(async () => {
    await waitUntil(() => getWorkspaceQueryClient(workspace).isFetching() === 0);
    // Queries notify their components in a later task.
    await delay(0);
  });
  return { workspace, ...ids };
}

function pressWord(word: string) {
  return act(async () => fireEvent.press(screen.getByText(word)));
}

/** Appends each character as a soft keyboard does: as changed text, without a key event. */
async function typeText(text: string) {
  for (const character of text) {
    const input = screen.getByLabelText('Block text');
    await act(async () => fireEvent.changeText(input, input.props.value + character));
  }
}

it('puts the caret after the tapped word in the source', async () => {
  await renderEditor(['**one** two three']);

  await pressWord('two');

  expect(screen.getByLabelText('Block text')).toHaveProp('selection', { start: 11, end: 11 });
});

it('mounts the input of a tapped block with autoFocus', async () => {
  await renderEditor(['one']);

  await pressWord('one');

  expect(screen.getByLabelText('Block text')).toHaveProp('autoFocus', true);
});

it('renders only the edited block for a keystroke', async () => {
  const { blockIds } = await renderEditor(['one', 'two', 'three']);
  await pressWord('two');
  const renderFrame = jest.mocked(TextBlockFrame).mockClear();

  fireEvent.changeText(screen.getByLabelText('Block text'), 'two!');

  expect(renderFrame.mock.calls).toMatchObject([[{ block: { id: blockIds[1] } }, undefined]]);
});

it('unmounts the previous input only after the next one has the focus', async () => {
  await renderEditor(['one', 'two']);
  await pressWord('one');
  fireEvent(screen.getByDisplayValue('one'), 'focus');

  await pressWord('two');
  expect(screen.getByDisplayValue('one')).toBeOnTheScreen();
  fireEvent(screen.getByDisplayValue('two'), 'focus');

  expect(screen.queryByDisplayValue('one')).toBeNull();
});

describe('slash menu', () => {
  it('filters the kinds by the text that is typed into the block', async () => {
    await renderEditor(['one']);
    await pressWord('one');

    await typeText(' /quo');

    expect(within(screen.getByLabelText('Suggestions')).getByRole('button')).toHaveTextContent(/Quote$/);
  });

  it('adds the first match on Enter', async () => {
    const { workspace, pageId } = await renderEditor(['one']);
    await pressWord('one');

    await typeText(' /quo\nsaid');

    await waitFor(async () =>
      expect(formatOutline(await listPageBlocks(workspace.database, pageId))).toEqual(['text: one ', 'quote: said']),
    );
  });

  it('keeps a command without a match as text on Enter', async () => {
    const { workspace, pageId } = await renderEditor(['one']);
    await pressWord('one');

    await typeText(' /usr\ntwo');

    await waitFor(async () => expect(await readBlockTexts(workspace, pageId)).toEqual(['one /usr', 'two']));
  });
});

it.each([
  [264, false],
  [660, true],
])('has Turn into on a toolbar of width %d: %s', async (width, isExpected) => {
  await renderEditor([{ type: 'todo', content: { text: 'one' } }]);
  await pressWord('one');

  fireEvent(screen.getByLabelText('Block actions'), 'layout', { nativeEvent: { layout: { width } } });

  expect(screen.queryByLabelText('Turn into') !== null).toBe(isExpected);
});

it('ends editing on the hardware back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderEditor(['one']);
  await pressWord('one');

  await act(async () => addListener.mock.calls.findLast(([, handleBack]) => handleBack()));

  expect(screen.queryByLabelText('Block text')).toBeNull();
});

it('saves on unmount', async () => {
  const { workspace, pageId } = await renderEditor(['one']);
  await pressWord('one');
  fireEvent.changeText(screen.getByLabelText('Block text'), 'one!');

  screen.unmount();

  await waitFor(async () => expect(await readBlockTexts(workspace, pageId)).toEqual(['one!']));
});

it('reports a failed save beside the text that it kept', async () => {
  const { workspace } = await renderEditor(['one']);
  jest.spyOn(workspace.queue, 'append').mockRejectedValue(new Error('disk full'));
  await pressWord('one');

  fireEvent.changeText(screen.getByLabelText('Block text'), 'one!');
  fireEvent(screen.getByLabelText('Block text'), 'blur');

  expect(await screen.findByText(/^Not saved yet/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('one!')).toBeOnTheScreen();
});

it('does not edit a page in the trash', async () => {
  await renderEditor(['one'], { deletedAt: '2027-01-01T00:00:00.000Z' });

  await pressWord('one');

  expect(screen.queryByLabelText('Block text')).toBeNull();
  expect(screen.getByText('Restore')).toBeOnTheScreen();
});

it('opens a web link and refuses another scheme', async () => {
  const { workspace } = await renderEditor(['[web](https://example.org) [script](javascript:alert(1))']);

  await pressWord('web');
  await pressWord('script');

  await screen.findByText('Sheaf opens only web, email and Sheaf links.');
  expect(workspace.platform.openedUrls).toEqual(['https://example.org']);
});

it('keeps both texts of a conflict', async () => {
  const {
    workspace,
    pageId,
    blockIds: [blockId = ''],
  } = await renderEditor(['mine']);
  const conflict = createRecord('blockConflict', {
    pageId,
    blockId,
    type: 'text',
    content: { text: 'theirs' },
    mediaId: null,
    editedAt: new Date().toISOString(),
  });
  await act(() => workspace.store.commitAction('test.seed', [conflict]));

  fireEvent.press(await screen.findByText('Keep both'));

  await waitFor(async () => expect(await readBlockTexts(workspace, pageId)).toEqual(['mine', 'theirs']));
});
