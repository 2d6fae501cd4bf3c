import { editFirstPlan, openProject, readConflictingEdits } from '../../../test/support/writing';
import { createId } from '../../domain/records/recordIds';
import { discardOutlineEdit, restoreOutlineEdit, saveOutline } from './outlineCommands';
import { readProjectDetail } from './readProjectDetail';

/** Saves the plan "Earlier", then "Later" from a form that was opened before it. */
async function openConflict() {
  const { workspace, projectId, chapters } = await openProject({ chapterCount: 1 });
  await editFirstPlan(workspace, projectId, 'Earlier');
  await saveOutline(workspace, projectId, [{ ...chapters[0], plan: 'Later' }], chapters);
  return { workspace, projectId, edits: await readConflictingEdits(workspace, projectId) };
}

it('reports no conflict for consecutive edits', async () => {
  const { workspace, projectId } = await openProject();

  await editFirstPlan(workspace, projectId, 'Earlier');
  await editFirstPlan(workspace, projectId, 'Later');

  expect(await readConflictingEdits(workspace, projectId)).toEqual([]);
});

it('reports no conflict for a removed chapter', async () => {
  const { workspace, projectId, chapters } = await openProject();

  await saveOutline(workspace, projectId, chapters.slice(1), chapters);

  expect(await readConflictingEdits(workspace, projectId)).toEqual([]);
});

it('reports a chapter that was overwritten unseen', async () => {
  expect((await openConflict()).edits).toMatchObject([{ plan: 'Earlier' }]);
});

it('restores an overwritten chapter', async () => {
  const { workspace, projectId, edits } = await openConflict();

  await restoreOutlineEdit(workspace, projectId, edits[0]);

  expect(await readProjectDetail(workspace, projectId)).toMatchObject({
    chapters: [{ plan: 'Earlier' }],
    conflictingEdits: [],
  });
});

it('keeps the outline when an overwritten chapter is discarded', async () => {
  const { workspace, projectId, edits } = await openConflict();

  await discardOutlineEdit(workspace, edits[0]);

  expect(await readProjectDetail(workspace, projectId)).toMatchObject({
    chapters: [{ plan: 'Later' }],
    conflictingEdits: [],
  });
});

it('appends a restored chapter that the outline lacks', async () => {
  const { workspace, projectId, chapters } = await openProject({ chapterCount: 1 });
  await saveOutline(workspace, projectId, [...chapters, { id: createId(), title: 'Added', plan: '' }], chapters);
  await saveOutline(workspace, projectId, [{ ...chapters[0], title: 'Renamed' }], chapters);
  const [edit] = await readConflictingEdits(workspace, projectId);

  await restoreOutlineEdit(workspace, projectId, edit);

  expect(await readProjectDetail(workspace, projectId)).toMatchObject({
    chapters: [{ title: 'Renamed' }, { title: 'Added' }],
  });
});
