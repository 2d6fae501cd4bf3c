import { readFile } from 'node:fs/promises';
import { connectProvider, enableOnDeviceAi, expect, test } from './aiFixtures';
import type { Device } from './Device';
import { expectOutline } from './editorSteps';
import {
  BATTERY_CLAIM,
  createProject,
  disableServerSearch,
  findStubArticleUrl,
  groundClaim,
  startResearch,
  STORAGE_QUESTION,
  waitForJobResult,
} from './writingSteps';

async function readColumn(device: Device, sql: string) {
  const rows = await device.page.evaluate(query => window.sheaf.getWorkspace().database.query(query), sql);
  return rows.flatMap(row => Object.values(row));
}

test('acceptance 9: an overnight run waits on battery, and runs when plugged in on Wi-Fi', async ({ device }) => {
  await enableOnDeviceAi(device);
  await createProject(device, 'The Long Charge');
  await device.pressButton('Plan outline');
  await device.pressButton('Approve');
  await device.setSwitch('Slow AI', true);

  await device.pressButton('Run overnight');

  await expect(device.getText('Waiting to run overnight')).toBeVisible();
  await expect(device.getText('Not charging')).toBeVisible();
  expect(await readColumn(device, 'SELECT status FROM jobs WHERE overnight')).toEqual(['waiting']);

  await device.setSwitch('Charging', true);

  await expect(device.getText('Drafting chapter 1')).toBeVisible();
  expect(await readColumn(device, 'SELECT status FROM jobs WHERE overnight')).toEqual(['running']);
});

test('a project goes from a brief to a shared manuscript', async ({ device }) => {
  await enableOnDeviceAi(device);
  await createProject(device, 'The Long Charge');
  await device.pressButton('Plan outline');
  await device.pressButton('Edit outline');
  await device.pressButton('Remove chapter 4');
  await device.pressButton('Remove chapter 3');
  await device.getField('Title of chapter 2').fill('Noon');
  await device.pressButton('Move chapter 2 up');
  await device.pressButton('Save outline');
  await device.pressButton('Approve');
  await expect(device.getText(/^4 AI calls/)).toBeVisible();
  await device.pressButton('Run now');
  await waitForJobResult(device.getText('Next: the editing pass'));
  await device.pressButton('Run now');
  await device.pressButton('Review 2 suggestions');
  await device.pressButton(/^Accept$/);
  await expect(device.getText('1 suggestion left')).toBeVisible();
  await device.pressButton('Reject all');
  await device.pressButton('Back to project');

  const download = device.page.waitForEvent('download');
  await device.pressButton('Share manuscript');

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^# The Long Charge\n\n# Noon\n\nIt is worth noting that[^]*# Why it matters\n\nThis chapter covers/,
  );
});

test('an unsaved brief survives a restart of the app', async ({ device }) => {
  await device.openScreen('WritingBrief');
  await device.getField('Topic').fill('A thought that took an hour');

  await device.restart();
  await expect(device.getField('Capture a thought')).toBeVisible();
  await device.openScreen('WritingBrief');

  await expect(device.getField('Topic')).toHaveValue('A thought that took an hour');
});

test('Research writes a report whose footnotes hold the URLs of search results', async ({ device }) => {
  await enableOnDeviceAi(device);
  await device.openDestination('Studio');
  await device.pressButton('Research');

  await startResearch(device, STORAGE_QUESTION);
  await waitForJobResult(device.getButton('Open report'));
  await device.pressButton('Open report');

  await expect(device.getField('Page title')).toHaveValue(STORAGE_QUESTION);
  await expect(device.getText(/^Pumped hydro still holds most of the world's stored energy: “/)).toBeVisible();
  expect(await readColumn(device, 'SELECT source_url FROM footnotes')).toContain(
    await findStubArticleUrl(device, 'reservoirs'),
  );
});

test('Research searches through a provider that has its own search', async ({ device, aiStub }) => {
  await connectProvider(device, aiStub, 'openai');
  await device.openScreen('Research');

  await startResearch(device, STORAGE_QUESTION);

  await waitForJobResult(device.getButton('Open report'));
  expect(await readColumn(device, 'SELECT source_url FROM footnotes')).toContain(`${aiStub.url}/articles/pumped-hydro`);
});

test('Ground this turns a chosen source into a footnote with its URL', async ({ device }) => {
  await enableOnDeviceAi(device);
  const { pageId } = await groundClaim(device, BATTERY_CLAIM);
  await expect(device.getText('Disputes')).toBeVisible();
  await expect(device.getText('are not the cheapest way to store energy for several days')).toBeVisible();

  await device.page.getByRole('checkbox', { name: 'Cite Batteries alone will not cover a windless week' }).click();
  await device.pressButton('Add 1 footnote');

  await expectOutline(device, pageId, [`text: ${BATTERY_CLAIM}[^1]`]);
  expect(await readColumn(device, 'SELECT source_url FROM footnotes')).toEqual([
    await findStubArticleUrl(device, 'windless'),
  ]);
});

test('Ground this says when it finds no sources', async ({ device }) => {
  await enableOnDeviceAi(device);

  await groundClaim(device, 'Otters juggle pebbles.');

  await expect(device.getText('No sources found')).toBeVisible();
});

test('Ground this takes a pasted link when no search is available', async ({ device }) => {
  await enableOnDeviceAi(device);
  await disableServerSearch(device);
  await groundClaim(device, BATTERY_CLAIM);
  await expect(device.getText('Neither your AI source nor your server can search the web')).toBeVisible();

  await device.getField('A link of your own').fill(await findStubArticleUrl(device, 'windless'));
  await device.pressButton('Check link');

  await expect(device.getText('Batteries alone will not cover a windless week')).toBeVisible();
});
