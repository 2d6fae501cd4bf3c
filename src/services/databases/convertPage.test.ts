import { readColumnTexts } from '../../../test/support/databases';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage, readBlockTexts } from '../../../test/support/records';
import { readSchema } from '../../storage/databases/schemaRepository';
import { convertToDatabase, convertToPage, proposeConversion } from './convertPage';
import { setCellValue } from './rows';

async function openParentPage() {
  const workspace = await openTestWorkspace();
  const { pageId } = await addPage(workspace, { title: 'Papers' });
  const convertPage = async () => convertToDatabase(workspace, await proposeConversion(workspace, pageId));
  return { workspace, pageId, convertPage };
}

it('fills cells from the lines of the sub-pages', async () => {
  const { workspace, pageId, convertPage } = await openParentPage();
  await addPage(workspace, { parentId: pageId, order: 1 }, ['Intro', 'Due: 4 March 2027']);
  await addPage(workspace, { parentId: pageId, order: 2 }, [
    { type: 'bullet', content: { text: '**due:** 2027-03-05' } },
  ]);

  await convertPage();

  expect(await readColumnTexts(workspace, pageId, 'Due')).toEqual(['2027-03-04', '2027-03-05']);
});

it('leaves the source text in place', async () => {
  const { workspace, pageId, convertPage } = await openParentPage();
  const subPage = await addPage(workspace, { parentId: pageId }, ['Due: 4 March 2027']);

  await convertPage();

  expect(await readBlockTexts(workspace, subPage.pageId)).toEqual(['Due: 4 March 2027']);
});

it('ignores lines of code', async () => {
  const { workspace, pageId } = await openParentPage();
  await addPage(workspace, { parentId: pageId }, [{ type: 'code', content: { text: 'port: 80' } }]);

  expect((await proposeConversion(workspace, pageId)).columns).toEqual([]);
});

it('gives a page without sub-pages three views', async () => {
  const { workspace, pageId, convertPage } = await openParentPage();

  await convertPage();

  const { views } = await readSchema(workspace.database, pageId);
  expect(views.map(view => view.kind)).toEqual(['table', 'board', 'calendar']);
});

it('keeps edited cells when a former database is converted again', async () => {
  const { workspace, pageId, convertPage } = await openParentPage();
  const subPage = await addPage(workspace, { parentId: pageId }, ['Pages: 1']);
  await convertPage();
  const { properties } = await readSchema(workspace.database, pageId);
  await setCellValue(workspace, subPage.pageId, properties[0], 2);
  await convertToPage(workspace, pageId);

  await convertPage();

  expect(await readColumnTexts(workspace, pageId, 'Pages')).toEqual(['2']);
});
