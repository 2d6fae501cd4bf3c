import { range } from 'es-toolkit';
import { createRecord, deleteRecord } from '../../src/domain/records/recordChanges';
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
import { buildPageChanges } from '../support/records';
import { captureFailedSave, waitForToastToHide } from './aiSteps';
import { captureReadStates, captureScreen, captureScreenAtAllWidths } from './captureScreen';

async function captureJobResult(device: Device, text: string | RegExp, name: string) {
  await waitForJobResult(device.getText(text));
  await captureScreen(device, name);
}

test('a new project, from its brief to its outline', async ({ device, aiStub }) => {
  await device.synchronize();
  await captureReadStates(device, 'writing/list', () => device.openDestination('Writing'));
  await device.synchronize();
  await captureJobResult(device, 'Turn your notes into chapters', 'writing/list-empty');
  await device.pressButton('New project');
  await expect(device.getText('Depth')).toBeVisible();
  await captureScreenAtAllWidths(device, 'writing/brief');
  await device.pressButton('Create project');
  await captureJobResult(device, 'Give the project a title.', 'writing/brief-errors');

  await createProject(device, '储能简史: a long history of keeping power, تخزين الطاقة');
  await captureJobResult(device, 'Outlines and drafts need AI.', 'writing/project-no-ai');
  await connectProvider(device, aiStub, 'openai', 'wrong');
  await device.pressButton('Plan outline');
  await captureJobResult(device, 'Key refused by provider', 'writing/project-failed');

  await enableOnDeviceAi(device);
  await device.pressButton('Plan outline');
  await captureJobResult(device, 'Nothing is drafted until you approve', 'writing/project-outline');
  await device.pressButton('Edit outline');
  await device.getField('Title of chapter 1').fill('Noon and night');
  await captureScreenAtAllWidths(device, 'writing/outline-editor');
  await captureFailedSave(device, 'Save outline', 'writing/outline-save-failed');
  await device.pressButton('Save outline');
  await device.pressButton('Regenerate');
  await captureJobResult(device, 'A new outline is ready', 'writing/project-proposal');
  await device.pressButton('Review new version');
  await captureJobResult(device, 'It replaces your outline', 'writing/proposal-outline');
  await device.pressButton('Discard');
  await expect(device.getText('Noon and night')).toBeVisible();
});

test('the sample project, from an overnight run to the finished text', async ({ device }) => {
  await device.pressButton('Add sample workspace');
  await enableOnDeviceAi(device);
  await createProject(device, 'Field guide to heat pumps');
  await device.openDestination('Writing');
  await device.pressButton('The Long Night');
  await expect(device.getText('Samples added')).toBeHidden();
  await captureJobResult(device, /^4 AI calls/, 'writing/project-ready');

  await device.setSwitch('Slow AI', true);
  await device.setSwitch('Charging', true);
  await device.pressButton('Run overnight');
  await captureJobResult(device, 'Revising chapter 3', 'writing/project-running');
  await device.setSwitch('Charging', false);
  await expect(device.getText('Waiting to run overnight')).toBeVisible();
  await captureScreenAtAllWidths(device, 'writing/project-waiting');
  await device.pressButton(/A lake on a hill/);
  await captureJobResult(device, 'Draft: A lake on a hill', 'writing/saved-draft');
  await device.pressButton('Close');
  await device.pressButton('Back');
  await captureScreenAtAllWidths(device, 'writing/list');
  await device.setSwitch('Restrict background work', true);
  await device.setSwitch('Deny permissions', true);
  await device.setSwitch('Airplane mode', true);
  await captureJobResult(device, /offline/i, 'writing/list-offline');
  await device.pressButton('The Long Night');
  await captureJobResult(device, 'Turn off battery optimisation', 'writing/project-denied-offline');
  await device.setSwitch('Airplane mode', false);

  await device.setSwitch('Slow AI', false);
  await device.pressButton('Run now');
  await captureJobResult(device, 'Next: the editing pass', 'writing/project-drafted');
  await device.pressButton('Project actions');
  await captureJobResult(device, 'Delete project', 'writing/project-menu');
  await device.pressButton('Redo a chapter');
  await expect(device.getButton(/^Noon and night$/)).toBeVisible();
  await captureScreen(device, 'writing/redo-chapters');
  await device.pressButton(/^Noon and night$/);
  await device.getField('What should change?').fill('End with a question');
  await captureScreen(device, 'writing/redo');
  await device.pressButton('Redo chapter');
  await device.pressButton('Review new version');
  await captureJobResult(device, 'kept as a sub-page', 'writing/proposal-chapter');
  await device.pressButton('Accept');

  await device.pressButton('Run now');
  await waitForJobResult(device.getButton('Review 2 suggestions'));
  await captureReadStates(device, 'writing/suggestions', () => device.pressButton('Review 2 suggestions'));
  await expect(device.getText('2 suggestions left')).toBeVisible();
  await captureScreenAtAllWidths(device, 'writing/suggestions');
  await device.pressButton('Accept all');
  await captureJobResult(device, 'All reviewed', 'writing/suggestions-empty');
  await device.pressButton('Back to project');
  await waitForToastToHide(device);
  await captureJobResult(device, 'Finished', 'writing/project-done');
  await device.pressButton('Edit brief');
  await device.getText('Sub-pages and nested tags').scrollIntoViewIfNeeded();
  await captureScreen(device, 'writing/brief-sources');
  await device.pressButton('Add a page');
  await captureJobResult(device, 'Add a source', 'writing/brief-source-picker');
  await device.pressButton('Close');
  await device.pressButton('Role');
  await captureJobResult(device, 'Storyteller', 'roles/picker');
  await device.pressButton('Close');
  await device.getField('Tone').fill('Warm');
  await captureFailedSave(device, 'Save brief', 'writing/brief-save-failed');
});

test('a large project with a conflict, a deleted chapter and an outdated suggestion', async ({ device }) => {
  await enableOnDeviceAi(device);
  const { pageId } = await device.addPage({ title: 'A history of the grid' });
  const pages = range(50).map(index =>
    buildPageChanges({ title: `The year ${1970 + index}`, parentId: pageId }, ['The grid grew very big. '.repeat(300)]),
  );
  const chapterPageIds = pages.map(page => page.pageId);
  const outline = chapterPageIds.map((id, index) => ({
    id,
    title: `The year ${1970 + index}`,
    plan: 'What was built.',
  }));
  const suggestion = {
    id: 'first',
    blockId: pages[0].blockIds[0],
    original: 'grew quite large',
    replacement: 'grew',
    reason: 'Wordy',
  };
  const project = createRecord('writingProject', {
    pageId,
    brief: 'Fifty years of power lines.',
    mode: 'thorough',
    stage: 'editing',
    targetWordCount: 75_000,
    outline,
    chapterPageIds,
    editSuggestions: [suggestion],
  });
  await device.commitChanges([
    ...pages.flatMap(page => page.changes),
    project,
    createRecord('outlineEdit', {
      pageId,
      chapterId: chapterPageIds[0],
      title: 'The blackout',
      plan: 'Open with the night that the lights failed.',
    }),
  ]);
  await device.commitChanges([deleteRecord('page', chapterPageIds[1])]);

  await captureReadStates(device, 'writing/project', () =>
    device.openScreen('WritingProject', { projectId: project.id }),
  );
  await captureJobResult(device, 'Outline edited on two devices', 'writing/project-conflict');
  await device.pressButton('Review 1 suggestion');
  await captureJobResult(device, 'your wording stays', 'writing/suggestions-outdated');
  await device.pressButton('Back');
  await device.pressButton('Keep current');
  await expect(device.getText('Outline edited on two devices')).toBeHidden();
  await waitForToastToHide(device);
  await captureScreen(device, 'writing/project-large');
  await device.openScreen('WritingProposal', { projectId: project.id });
  await captureJobResult(device, 'Nothing to review', 'writing/proposal-empty');
  await device.pressButton('Back to project');
  await device.commitChanges([deleteRecord('page', pageId)]);
  await captureJobResult(device, 'This project was deleted', 'writing/project-deleted');
});

test('the Research Assistant', async ({ device }) => {
  await device.openDestination('Studio');
  await device.openScreen('Research');
  await captureJobResult(device, 'This tool needs AI', 'research/no-ai');
  await enableOnDeviceAi(device);
  await captureJobResult(device, 'Links to read', 'research/form');
  await device.getField('Links to read').fill('not a link');
  await device.pressButton('Start research');
  await captureJobResult(device, 'Ask a question', 'research/form-errors');
  await device.getField('Links to read').fill('');
  await startResearch(device, 'Why do otters juggle?');
  await captureJobResult(device, 'No sources found', 'research/no-sources');
  await device.pressButton('Back');

  await device.setSwitch('Slow AI', true);
  await device.getField('Links to read').fill(`${await findStubArticleUrl(device, 'reservoirs')}-missing`);
  await startResearch(device, STORAGE_QUESTION);
  await captureJobResult(device, /^Reading “Pumped/, 'research/running');
  await device.setSwitch('Airplane mode', true);
  await device.setSwitch('Slow AI', false);
  await captureJobResult(device, 'Research failed', 'research/failed');
  await device.setSwitch('Airplane mode', false);
  await device.pressButton('Retry');
  await waitForJobResult(device.getButton('Open report'));
  await captureScreenAtAllWidths(device, 'research/done');
  await device.pressButton('Open report');
  await captureJobResult(device, /^Pumped hydro still holds/, 'research/report');

  await device.openDestination('Studio');
  await device.pressButton(/^Research$/);
  await captureJobResult(device, 'Recent', 'research/recent');
  await device.setSwitch('Airplane mode', true);
  await captureJobResult(device, 'Can’t reach the server', 'research/offline');
  await disableServerSearch(device);
  await device.setSwitch('Airplane mode', false);
  await captureJobResult(device, 'Paste the links to read instead', 'research/no-search');
  await captureReadStates(device, 'research/run', () => device.openScreen('ResearchRun', { jobId: 'removed' }));
  await captureJobResult(device, 'This research was removed', 'research/removed');
});

test('Ground this', async ({ device }) => {
  async function captureSheet(claim: string, text: string | RegExp, name: string) {
    await groundClaim(device, claim);
    await captureJobResult(device, text, name);
    await device.pressButton('Close');
    await expect(device.page.getByRole('dialog')).toBeHidden();
  }

  await captureSheet(BATTERY_CLAIM, 'This tool needs AI', 'research/ground-no-ai');
  await enableOnDeviceAi(device);
  await groundClaim(device, BATTERY_CLAIM);
  await waitForJobResult(device.getText(/^Checked \d pages/));
  await device.pressButton(/^How grid batteries/);
  await captureScreenAtAllWidths(device, 'research/ground');
  await device.pressButton('Add 1 footnote');
  await expect(device.page.getByRole('dialog')).toBeHidden();
  await captureJobResult(device, 'How grid batteries', 'research/ground-cited');
  await captureSheet('Otters juggle pebbles.', 'No sources found', 'research/ground-empty');
  await device.setSwitch('Slow AI', true);
  await captureSheet(BATTERY_CLAIM, /^Reading \d pages/, 'research/ground-loading');
  await device.setSwitch('Airplane mode', true);
  await captureSheet(BATTERY_CLAIM, 'Can’t reach the server', 'research/ground-offline');
  await device.setSwitch('Airplane mode', false);
  await disableServerSearch(device);
  await captureSheet(BATTERY_CLAIM, 'Paste the links to read instead', 'research/ground-no-search');
});
