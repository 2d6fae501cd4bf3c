import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage, readBlockTexts } from '../../../test/support/records';
import { MAX_PAGE_DEPTH } from '../../constants/limits';
import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { updateRecord } from '../../domain/records/recordChanges';
import { findRecord } from '../../storage/replica/recordQueries';
import { captureToInbox } from './captureToInbox';
import { createInbox } from './createInbox';
import { createPage } from './createPage';
import { movePage, reorderPage } from './movePage';
import { readPageTree } from './readPageTree';
import { listTodosForDay } from './todos';
import { restorePage, trashPage } from './trash';

async function openParentAndChild() {
  const workspace = await openTestWorkspace();
  const parentId = await createPage(workspace, { title: 'Parent' });
  const childId = await createPage(workspace, { title: 'Child', parentId });
  async function readOutline() {
    const rows = await readPageTree(workspace, [parentId, childId]);
    return rows.map(({ page, depth }) => '-'.repeat(depth) + page.title);
  }
  return { workspace, parentId, childId, readOutline };
}

describe('page tree', () => {
  it('lists a child under its expanded parent', async () => {
    const { readOutline } = await openParentAndChild();

    expect(await readOutline()).toEqual(['Parent', '-Child']);
  });

  it('shows a page whose parent is missing at the root', async () => {
    const { workspace, readOutline } = await openParentAndChild();

    await addPage(workspace, { title: 'Orphan', parentId: 'missing' });

    expect(await readOutline()).toContain('Orphan');
  });

  it('shows the pages of a parent cycle at the root', async () => {
    const { workspace, parentId, childId, readOutline } = await openParentAndChild();

    await workspace.store.commitAction('page.move', [updateRecord('page', parentId, { parentId: childId })]);

    expect((await readOutline()).sort()).toEqual(['Child', 'Parent']);
  });

  it('refuses a page below the maximum depth', async () => {
    const workspace = await openTestWorkspace();
    let parentId = null;
    for (let depth = 0; depth < MAX_PAGE_DEPTH; depth += 1) parentId = await createPage(workspace, { parentId });

    await expect(createPage(workspace, { parentId })).rejects.toThrow('64 levels');
  });
});

describe('moving', () => {
  it('refuses a move into a descendant', async () => {
    const { workspace, parentId, childId } = await openParentAndChild();

    await expect(movePage(workspace, parentId, childId)).rejects.toThrow('its own sub-pages');
  });

  it('moves a page above its previous sibling', async () => {
    const { workspace, parentId, readOutline } = await openParentAndChild();
    const id = await createPage(workspace, { title: 'Second', parentId });

    await reorderPage(workspace, { id, parentId }, -1);

    expect(await readOutline()).toEqual(['Parent', '-Second', '-Child']);
  });
});

describe('trash', () => {
  it('hides the children of a trashed page', async () => {
    const { workspace, parentId, readOutline } = await openParentAndChild();

    await trashPage(workspace, parentId);

    expect(await readOutline()).toEqual([]);
  });

  it('restores a page to the root when its parent is still trashed', async () => {
    const { workspace, parentId, childId, readOutline } = await openParentAndChild();
    await trashPage(workspace, childId);
    await trashPage(workspace, parentId);

    await restorePage(workspace, childId);

    expect(await readOutline()).toEqual(['Child']);
  });

  it('refuses to trash the Inbox', async () => {
    await expect(trashPage(await openTestWorkspace(), INBOX_PAGE_ID)).rejects.toThrow('Inbox');
  });
});

it('appends captures to the Inbox in order', async () => {
  const workspace = await openTestWorkspace();

  await captureToInbox(workspace, 'first');
  await captureToInbox(workspace, 'second');

  expect(await readBlockTexts(workspace, INBOX_PAGE_ID)).toEqual(['first', 'second']);
});

it('restores the title of an Inbox that the server replaced with a placeholder', async () => {
  const workspace = await openTestWorkspace();
  await createInbox(workspace);
  await workspace.store.commitAction('test.seed', [updateRecord('page', INBOX_PAGE_ID, { title: 'Recovered page' })]);

  await createInbox(workspace);

  expect(await findRecord(workspace.database, 'page', INBOX_PAGE_ID)).toMatchObject({ title: 'Inbox' });
});

it('lists the todos that are due on or before the day', async () => {
  const workspace = await openTestWorkspace();
  await addPage(
    workspace,
    {},
    ['2027-01-08', '2027-01-09', '2027-01-10'].map(dueDate => ({ type: 'todo', dueDate })),
  );

  const todos = await listTodosForDay(workspace, '2027-01-09');

  expect(todos.map(todo => todo.dueDate)).toEqual(['2027-01-09', '2027-01-08']);
});
