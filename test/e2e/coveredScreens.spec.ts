import { range } from 'es-toolkit';
import { expectOutline, getBlockInput, openSeededPage, startWriting } from './editorSteps';
import { expect, test } from './fixtures';

test('typing in the editor does not read Home’s recent pages', async ({ device, page }) => {
  const pageId = await startWriting(device);
  const statementsHandle = await page.evaluateHandle(() => {
    const statements: string[] = [];
    const { database } = window.sheaf.getWorkspace();
    const { query } = database;
    database.query = (sql, parameters) => {
      statements.push(sql);
      return query(sql, parameters);
    };
    return statements;
  });

  await getBlockInput(device).fill('Typed');
  await expectOutline(device, pageId, ['text: Typed']);

  expect((await statementsHandle.jsonValue()).filter(sql => sql.includes('page_activity'))).toEqual([]);
});

test('Home shows the changes that were made while it was covered', async ({ device, page }) => {
  await device.addPage({ title: 'First' });
  await expect(device.getText('Nothing is due today')).toBeVisible();
  await device.openScreen('Trash');
  await device.addPage({ title: 'Second' }, [{ type: 'todo', content: { text: 'Overdue' }, dueDate: '2020-01-01' }]);

  await page.evaluate(() => window.sheaf.goBack());

  await expect(device.getButton('Second')).toBeVisible();
  await expect(device.getText('0 of 1 done')).toBeVisible();
});

test('a long page stays virtualized while it is covered', async ({ device, page }) => {
  const blocks = range(100).map(index => `Paragraph ${index}`);
  await openSeededPage(device, { title: 'Long' }, blocks);
  await expect(device.getText('Paragraph 0')).toBeVisible();

  await device.openScreen('Trash');
  await expect(device.getText('The trash is empty')).toBeVisible();
  await device.pressButton('Back');

  await expect(device.getText('Paragraph 0')).toBeVisible();
  expect(await page.getByText('Paragraph 99').count()).toBe(0);
});
