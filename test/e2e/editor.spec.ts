import { expectOutline, getBlockInput, liftBlock, openSeededPage, startWriting } from './editorSteps';
import { expect, test } from './fixtures';

test('acceptance 6: "[[Ideas" creates the missing page, which lists the backlink', async ({ device }) => {
  await startWriting(device, 'Journal');

  await device.page.keyboard.type('See [[Ideas');
  await device.pressButton('Create “Ideas”');
  await device.pressButton('Hide keyboard');
  await device.page.getByRole('link', { name: 'Ideas' }).click();

  await expect(device.getField('Page title')).toHaveValue('Ideas');
  await expect(device.getText('1 page links here')).toBeVisible();
  await expect(device.getButton('Journal')).toContainText('See Ideas');
});

test('typing a title, shortcuts and a slash command never loses the focus or a key', async ({ device }) => {
  const { pageId } = await openSeededPage(device, {});
  const { keyboard } = device.page;

  await device.getField('Page title').click();
  await keyboard.type('Plan\n# Goals\n- one\ntwo\n\n[] call\n\n/quo');
  await device.pressButton('Quote');
  await expect(getBlockInput(device)).toBeFocused();
  await keyboard.type('said\n```a\nb');

  await expect(device.getField('Page title')).toHaveValue('Plan');
  await expectOutline(device, pageId, [
    'h1: Goals',
    'bullet: one',
    'bullet: two',
    'todo: call',
    'quote: said',
    'code: a\nb',
  ]);
});

test('a split at the tapped word and a join keep the same input', async ({ device }) => {
  const { pageId } = await openSeededPage(device, {}, ['**first** second third']);
  const { keyboard } = device.page;

  await device.getText('second').click();
  const input = await getBlockInput(device).elementHandle();
  await keyboard.press('Enter');
  await expectOutline(device, pageId, ['text: **first** second', 'text:  third']);
  await keyboard.press('Backspace');
  await keyboard.type('!');

  await expectOutline(device, pageId, ['text: **first** second! third']);
  expect(await input?.evaluate(element => element === document.activeElement)).toBe(true);
});

test('a long-press drag scrolls to the end of the page and moves a block with its children', async ({ device }) => {
  const fillers = Array.from({ length: 30 }, (_, index) => `filler${index}`);
  const { pageId } = await openSeededPage(device, {}, [
    'parent',
    { content: { text: 'child' }, indentLevel: 1 },
    ...fillers,
  ]);

  await liftBlock(device, 'parent');
  await device.page.mouse.move(50, 835, { steps: 4 });
  await expect(device.getButton('Continue writing')).toBeInViewport({ ratio: 1 });
  await device.page.mouse.up();

  await expectOutline(device, pageId, [...fillers.map(text => `text: ${text}`), 'text: parent', '  text: child']);
});

test('blocks that are selected while typing are copied and paste as blocks', async ({ device }) => {
  const { pageId } = await openSeededPage(device, {}, [{ type: 'h2', content: { text: 'Title' } }, 'skipped', 'body']);
  await device.getText('skipped').click();

  await liftBlock(device, 'Title');
  await device.page.mouse.up();
  await device.page.getByRole('checkbox', { name: 'Select body' }).click();
  await device.pressButton('Copy');
  await expect(device.getText('Copied as Markdown')).toBeVisible();
  await device.pressButton('Continue writing');
  await device.page.keyboard.press('ControlOrMeta+v');

  await expectOutline(device, pageId, ['h2: Title', 'text: skipped', 'text: body', 'h2: Title', 'text: body']);
});

test('a link to a block scrolls to it', async ({ device }) => {
  const { pageId, blockIds } = await device.addPage(
    {},
    Array.from({ length: 300 }, (_, index) => `line${index}`),
  );

  await device.openScreen('Page', { pageId, blockId: blockIds[250] });

  await expect(device.getText('line250')).toBeInViewport();
});

test('the toolbar formats selected text and adds a footnote with its source', async ({ device }) => {
  const { pageId } = await openSeededPage(device, {}, ['claim']);
  await device.getText('claim').click();

  await device.page.keyboard.press('Shift+Home');
  await device.pressButton('Bold');
  await device.pressButton('Footnote');
  await device.getField('Note').fill('Survey');
  await device.getField('Source (optional)').fill('example.org/survey');
  await device.pressButton('Save');

  await expectOutline(device, pageId, ['text: **claim[^1]**']);
  await expect(device.getText('Survey · example.org')).toBeVisible();
});
