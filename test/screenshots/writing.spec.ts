import { connectProvider, enableOnDeviceAi, expect, test } from '../e2e/aiFixtures';
import type { Device } from '../e2e/Device';
import {
  BATTERY_CLAIM,
  createProject,
  disableServerSearch,
  findStubArticleUrl,
  groundClaim,
  startResearch,
  STORAGE_QUESTION,
  waitForJobResult,
} from '../e2e/writingSteps';
import { captureScreen, captureScreenAtAllWidths } from './captureScreen';

async function captureWhenVisible(device: Device, text: string | RegExp, name: string) {
  await waitForJobResult(device.getText(text));
  await captureScreen(device, `writing/${name}`);
}

test('a new project, from its brief to its outline', async ({ device, aiStub }) => {
  await device.openDestination('Writing');
  await captureWhenVisible(device, 'Turn your notes into chapters', 'list-empty');
  await device.pressButton('New project');
  await captureWhenVisible(device, 'Depth', 'brief');
  await device.pressButton('Create project');
  await captureWhenVisible(device, 'Give the project a title.', 'brief-errors');

  await createProject(device, '储能简史: a long history of keeping power, تخزين الطاقة');
  await captureWhenVisible(device, 'Outlines and drafts need AI.', 'project-no-ai');
  await connectProvider(device, aiStub, 'openai', 'wrong');
  await device.pressButton('Plan outline');
  await captureWhenVisible(device, 'Key refused by provider', 'project-failed');

  await enableOnDeviceAi(device);
  await device.pressButton('Plan outline');
  await captureWhenVisible(device, 'Nothing is drafted until you approve', 'project-outline');
  await device.pressButton('Edit outline');
  await device.getField('Title of chapter 1').fill('Noon and night');
  await captureScreen(device, 'writing/outline-editor');
  await device.pressButton('Save outline');
  await device.pressButton('Regenerate');
  await captureWhenVisible(device, 'A new outline is ready', 'project-proposal');
  await device.pressButton('Review new version');
  await captureWhenVisible(device, 'It replaces your outline', 'proposal-outline');
  await device.pressButton('Discard');
  await expect(device.getText('Noon and night')).toBeVisible();
});

test('the sample project, from an overnight run to the finished text', async ({ device }) => {
  await device.pressButton('Add sample workspace');
  await enableOnDeviceAi(device);
  await createProject(device, 'Field guide to heat pumps');
  await device.openDestination('Writing');
  await device.pressButton('The Long Night');
  await captureWhenVisible(device, /^4 AI calls/, 'project-ready');

  await device.setSwitch('Slow AI', true);
  await device.setSwitch('Charging', true);
  await device.pressButton('Run overnight');
  await captureWhenVisible(device, 'Revising chapter 3', 'project-running');
  await device.setSwitch('Charging', false);
  await expect(device.getText('Waiting to run overnight')).toBeVisible();
  await captureScreenAtAllWidths(device, 'writing/project-waiting');
  await device.pressButton(/A lake on a hill/);
  await captureWhenVisible(device, 'Draft: A lake on a hill', 'saved-draft');
  await device.pressButton('Close');
  await device.pressButton('Back');
  await captureScreenAtAllWidths(device, 'writing/list');
  await device.setSwitch('Restrict background work', true);
  await device.setSwitch('Airplane mode', true);
  await device.pressButton('The Long Night');
  await captureWhenVisible(device, 'Turn off battery optimisation', 'project-restricted-offline');
  await device.setSwitch('Airplane mode', false);

  await device.setSwitch('Slow AI', false);
  await device.pressButton('Run now');
  await captureWhenVisible(device, 'Next: the editing pass', 'project-drafted');
  await device.pressButton('Project actions');
  await captureWhenVisible(device, 'Delete project', 'project-menu');
  await device.pressButton('Redo a chapter');
  await device.pressButton(/^Noon and night$/);
  await device.getField('What should change?').fill('End with a question');
  await captureScreen(device, 'writing/redo');
  await device.pressButton('Redo chapter');
  await device.pressButton('Review new version');
  await captureWhenVisible(device, 'kept as a sub-page', 'proposal-chapter');
  await device.pressButton('Accept');

  await device.pressButton('Run now');
  await device.pressButton('Review 2 suggestions');
  await captureWhenVisible(device, '2 suggestions left', 'suggestions');
  await device.pressButton('Reject all');
  await captureWhenVisible(device, 'All reviewed', 'suggestions-empty');
  await device.pressButton('Back to project');
  await captureWhenVisible(device, 'Finished', 'project-done');
  await device.pressButton('Edit brief');
  await device.getText('Sub-pages and nested tags').scrollIntoViewIfNeeded();
  await captureScreen(device, 'writing/brief-sources');
});

test('the Research Assistant', async ({ device }) => {
  await device.openScreen('Research');
  await captureWhenVisible(device, 'This tool needs AI', 'research-no-ai');
  await enableOnDeviceAi(device);
  await startResearch(device, 'Why do otters juggle?');
  await captureWhenVisible(device, 'No sources found', 'research-no-sources');
  await device.pressButton('Back');

  await device.setSwitch('Slow AI', true);
  await device.getField('Links to read').fill(`${await findStubArticleUrl(device, 'reservoirs')}-missing`);
  await startResearch(device, STORAGE_QUESTION);
  await captureWhenVisible(device, /^Reading “Pumped/, 'research-running');
  await device.setSwitch('Slow AI', false);
  await waitForJobResult(device.getButton('Open report'));
  await captureScreenAtAllWidths(device, 'writing/research-done');
  await device.pressButton('Open report');
  await captureWhenVisible(device, /^Pumped hydro still holds/, 'research-report');

  await device.openDestination('Studio');
  await device.pressButton(/^Research$/);
  await captureWhenVisible(device, 'Recent', 'research');
  await device.setSwitch('Airplane mode', true);
  await captureWhenVisible(device, 'Can’t reach the server', 'research-offline');
  await disableServerSearch(device);
  await device.setSwitch('Airplane mode', false);
  await captureWhenVisible(device, 'Paste the links to read instead', 'research-no-search');
});

test('Ground this', async ({ device }) => {
  async function captureSheet(claim: string, text: string | RegExp, name: string) {
    await groundClaim(device, claim);
    await captureWhenVisible(device, text, name);
    await device.pressButton('Close');
    await expect(device.page.getByRole('dialog')).toBeHidden();
  }

  await captureSheet(BATTERY_CLAIM, 'This tool needs AI', 'ground-no-ai');
  await enableOnDeviceAi(device);
  await captureSheet(BATTERY_CLAIM, /^Checked \d pages/, 'ground');
  await captureSheet('Otters juggle pebbles.', 'No sources found', 'ground-empty');
  await device.setSwitch('Slow AI', true);
  await captureSheet(BATTERY_CLAIM, /^Reading \d pages/, 'ground-loading');
  await device.setSwitch('Airplane mode', true);
  await captureSheet(BATTERY_CLAIM, 'Can’t reach the server', 'ground-offline');
  await device.setSwitch('Airplane mode', false);
  await disableServerSearch(device);
  await captureSheet(BATTERY_CLAIM, 'Paste the links to read instead', 'ground-no-search');
});
