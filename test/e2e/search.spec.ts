import { expect, test } from './fixtures';
import { addResearchNotebook } from './researchNotebook';

test('the quick switcher finds a note that was just captured, and opens it', async ({ device }) => {
  await device.getField('Capture a thought').fill('Update my résumé');
  await device.pressButton('Save to Inbox');
  await device.pressButton('Search');

  await device.getField('Search your notes').fill('resume');
  await device.pressButton(/^Inbox Update my/);

  await expect(device.getButton('Cancel')).toBeHidden();
  await expect(device.getText('Update my résumé')).toBeVisible();
});

test('the quick switcher finds a page by meaning without AI', async ({ device }) => {
  await addResearchNotebook(device);
  await device.pressButton('Search');

  await device.getField('Search your notes').fill('automobile');

  await expect(device.getButton('Buying a used car')).toBeVisible();
});

test('the command palette runs a command', async ({ device }) => {
  await device.pressButton('Search');
  await device.page.getByRole('checkbox', { name: 'Actions' }).click();

  await device.getField('Search actions').fill('deleted');
  await device.pressButton('Trash');

  await expect(device.page.getByRole('heading', { name: 'Trash', exact: true })).toBeVisible();
});

test('a tag chip filters the pages, nested tags included', async ({ device }) => {
  await addResearchNotebook(device);
  await device.openDestination('Pages');

  await device.page.getByRole('checkbox', { name: '#energy' }).click();

  await expect(device.getText('Dendrite growth')).toBeVisible();
  await expect(device.getText('Lab meeting')).toBeHidden();
});

test('a tap in the graph previews a page and adds its neighbours, also after a pan', async ({ device }) => {
  const pageIds = await addResearchNotebook(device);
  await device.openScreen('Graph', { pageId: pageIds['Lab meeting'] });
  await device.page.getByRole('checkbox', { name: 'Similar' }).click();
  await device.getButton('Lab meeting').dragTo(device.getButton('Solid-state batteries'), { steps: 10, force: true });

  await device.pressButton('Solid-state batteries');

  await expect(device.getText(/^4 links/)).toBeVisible();
  await expect(device.getButton(/^(Dendrite growth|Sulfide electrolytes|Grid economics)/)).toBeVisible();
});
